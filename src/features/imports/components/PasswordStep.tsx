import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormPage } from "@/shared/components";
import { Card, Notice, Text } from "@/shared/design";
import { FormTextField, SubmitButton, useSubmittableForm } from "@/shared/forms";
import { useRetryImport, type ImportPath } from "../hooks/importQueries";

interface PasswordStepProps {
  path: ImportPath;
  wasIncorrect: boolean;
}

export function PasswordStep({ path, wasIncorrect }: PasswordStepProps): ReactNode {
  const { t } = useTranslation();
  const retryImport = useRetryImport(path);
  const form = useSubmittableForm<{ password: string }>({
    defaultValues: { password: "" },
    onSubmit: retryImport.mutateAsync,
  });
  return (
    <FormPage>
      <Card title={t("imports.errors.password_required.title")}>
        <Text color="onSurfaceVariant">{t("imports.errors.password_required.description")}</Text>
        {wasIncorrect && (
          <Notice tone="negative" message={t("imports.errors.password_incorrect.description")} />
        )}
        <FormTextField
          form={form}
          name="password"
          kind="secret"
          label={t("imports.filePassword")}
          hint={t("imports.filePasswordHint")}
        />
        <SubmitButton form={form} label={t("imports.readFile")} />
      </Card>
    </FormPage>
  );
}
