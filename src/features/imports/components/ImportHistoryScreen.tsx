import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Schema } from "@/services/api";
import { PagedList, QueryBoundary, ScreenLayout } from "@/shared/components";
import { IconButton, ListRow, StateMessage } from "@/shared/design";
import { useDateFormatter, useUser } from "@/shared/hooks";
import { getLocalDate } from "@/shared/utils";
import { getImportPath, useImports } from "../hooks/importQueries";
import { DeleteImportSheet } from "./DeleteImportSheet";
import { FileAvatar } from "./FileAvatar";
import { ImportButton } from "./ImportButton";

const TONE_BY_STATUS = {
  uploaded: "neutral",
  parsing: "neutral",
  review: "warning",
  done: "positive",
  failed: "negative",
} as const;

function HistoryRow({
  statement,
  onDelete,
}: {
  statement: Schema<"Import">;
  onDelete(): void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDate = useDateFormatter();
  const { timeZone } = useUser();
  const isSaved = statement.status === "done";
  return (
    <ListRow
      leading={<FileAvatar fileType={statement.fileType} />}
      title={statement.fileName}
      subtitle={[
        formatDate(getLocalDate(statement.createdAt, timeZone), "date"),
        isSaved && statement.account?.name,
      ]
        .filter(Boolean)
        .join(" · ")}
      badge={{
        tone: TONE_BY_STATUS[statement.status],
        label: t(`imports.history.statuses.${statement.status}`, {
          count: statement.savedRowCount ?? 0,
        }),
      }}
      trailingControl={
        <IconButton
          requiresConnection
          icon={isSaved ? "undo-variant" : "trash-can-outline"}
          label={t(isSaved ? "imports.undo.action" : "imports.discard.action")}
          onPress={onDelete}
        />
      }
      onPress={isSaved ? undefined : () => navigation.navigate("Import", getImportPath(statement))}
    />
  );
}

export function ImportHistoryScreen({ route }: StaticScreenProps<{ clientId: string }>): ReactNode {
  const { clientId } = route.params;
  const { t } = useTranslation();
  const query = useImports(clientId);
  const [statementToDelete, setStatementToDelete] = useState<Schema<"Import"> | null>(null);
  const closeSheet = (): void => setStatementToDelete(null);
  return (
    <ScreenLayout title={t("imports.history.title")}>
      <QueryBoundary query={query}>
        {({ items }) => (
          <PagedList
            query={query}
            items={items}
            getKey={(statement) => statement.id}
            renderRow={(statement) => (
              <HistoryRow statement={statement} onDelete={() => setStatementToDelete(statement)} />
            )}
            emptyState={
              <StateMessage
                icon="history"
                title={t("imports.history.emptyTitle")}
                description={t("imports.history.emptyDescription")}
              />
            }
          />
        )}
      </QueryBoundary>
      <ImportButton clientId={clientId} appearance="floating" />
      {statementToDelete && (
        <DeleteImportSheet
          statement={statementToDelete}
          onDeleted={closeSheet}
          onClose={closeSheet}
        />
      )}
    </ScreenLayout>
  );
}
