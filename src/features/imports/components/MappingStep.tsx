import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollPage } from "@/shared/components";
import { Button, Card, Chip, ChipGroup, Notice, Text } from "@/shared/design";
import { showErrorToast } from "@/shared/utils";
import { useRetryImport, type ImportPath } from "../hooks/importQueries";
import {
  COLUMN_ROLES,
  isMappingComplete,
  listColumnSamples,
  toggleColumnRole,
  type PartialMapping,
} from "../utils/columnMapping";

interface MappingStepProps {
  path: ImportPath;
  table: string[][];
  /** An earlier mapping gave no rows. */
  hasFailed: boolean;
}

export function MappingStep({ path, table, hasFailed }: MappingStepProps): ReactNode {
  const { t } = useTranslation();
  const retryImport = useRetryImport(path);
  const [mapping, setMapping] = useState<PartialMapping>({});
  const columnMapping = isMappingComplete(mapping) ? mapping : undefined;
  return (
    <ScrollPage>
      {hasFailed && <Notice tone="negative" message={t("imports.mapping.failed")} />}
      <Notice
        tone="info"
        icon="table-question"
        message={t("imports.errors.mapping_required.description")}
      />
      {listColumnSamples(table).map(({ columnIndex, cells }) => (
        <Card key={columnIndex} title={t("imports.mapping.column", { number: columnIndex + 1 })}>
          <Text color="onSurfaceVariant" numberOfLines={2}>
            {cells.join("  ·  ")}
          </Text>
          <ChipGroup>
            {COLUMN_ROLES.map((role) => (
              <Chip
                key={role}
                label={t(`imports.mapping.roles.${role}`)}
                isSelected={mapping[role] === columnIndex}
                onPress={() => setMapping(toggleColumnRole(mapping, role, columnIndex))}
              />
            ))}
          </ChipGroup>
        </Card>
      ))}
      <Button
        requiresConnection
        label={t("imports.readFile")}
        isDisabled={!columnMapping}
        isLoading={retryImport.isPending}
        onPress={() => retryImport.mutateAsync({ columnMapping }).catch(showErrorToast)}
      />
    </ScrollPage>
  );
}
