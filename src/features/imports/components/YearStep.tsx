import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormPage } from "@/shared/components";
import { Card, Text } from "@/shared/design";
import { FormMonthField, SubmitButton, useSubmittableForm } from "@/shared/forms";
import { useToday } from "@/shared/hooks";
import { getMonth } from "@/shared/utils";
import { useRetryImport, type ImportPath } from "../hooks/importQueries";

export function YearStep({ path }: { path: ImportPath }): ReactNode {
  const { t } = useTranslation();
  const retryImport = useRetryImport(path);
  const currentMonth = getMonth(useToday());
  const form = useSubmittableForm<{ lastMonth: string }>({
    defaultValues: { lastMonth: currentMonth },
    onSubmit: retryImport.mutateAsync,
  });
  return (
    <FormPage>
      <Card title={t("imports.errors.year_missing.title")}>
        <Text color="onSurfaceVariant">{t("imports.errors.year_missing.description")}</Text>
        <FormMonthField form={form} name="lastMonth" label={t("imports.lastMonth")} />
        <SubmitButton form={form} label={t("imports.readFile")} />
      </Card>
    </FormPage>
  );
}
