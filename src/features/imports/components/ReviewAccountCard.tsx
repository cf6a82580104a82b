import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  AccountAvatar,
  AccountFormFields,
  useAccounts,
  type AccountFields,
} from "@/features/accounts";
import type { Schema } from "@/services/api";
import { OptionSheet } from "@/shared/components";
import { Button, Card, ListRow, Spinner, Text } from "@/shared/design";
import { FormSheet, useSubmittableForm } from "@/shared/forms";
import { showErrorToast } from "@/shared/utils";
import { useUpdateImport, type ImportPath } from "../hooks/importQueries";

interface ReviewAccountCardProps {
  path: ImportPath;
  account: NonNullable<Schema<"Import">["account"]>;
}

function NewAccountSheet({
  path,
  account,
  onClose,
}: ReviewAccountCardProps & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const updateImport = useUpdateImport(path);
  const form = useSubmittableForm<AccountFields>({
    defaultValues: { name: account.id ? "" : account.name, type: account.type },
    onSubmit: (fields) => updateImport.mutateAsync({ account: fields }).then(onClose),
  });
  return (
    <FormSheet form={form} title={t("imports.review.newAccount")} onClose={onClose}>
      <AccountFormFields form={form} />
    </FormSheet>
  );
}

export function ReviewAccountCard({ path, account }: ReviewAccountCardProps): ReactNode {
  const { t } = useTranslation();
  const accounts = useAccounts(path.clientId).data?.items ?? [];
  const updateImport = useUpdateImport(path);
  const [openSheet, setOpenSheet] = useState<"choose" | "create" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const changeLabel = (
    <Text variant="button" color="primary">
      {t("common.change")}
    </Text>
  );
  return (
    <Card isList>
      <ListRow
        requiresConnection
        leading={<AccountAvatar type={account.type} />}
        title={account.name}
        subtitle={t(account.id ? "imports.review.saveToAccount" : "imports.review.newAccount")}
        trailing={updateImport.isPending ? <Spinner /> : changeLabel}
        onPress={() => setOpenSheet(accounts.length > 0 ? "choose" : "create")}
      />
      {openSheet === "choose" && (
        <OptionSheet
          title={t("imports.review.chooseAccount")}
          options={accounts.map(({ id, name, type }) => ({
            value: id,
            title: name,
            subtitle: t(`accounts.types.${type}`),
            leading: <AccountAvatar type={type} />,
          }))}
          selectedValue={account.id ?? undefined}
          footer={
            <Button
              variant="tonal"
              icon="plus"
              label={t("imports.review.newAccount")}
              onPress={() => setOpenSheet("create")}
            />
          }
          onSelect={(id) => updateImport.mutateAsync({ account: { id } }).catch(showErrorToast)}
          onClose={closeSheet}
        />
      )}
      {openSheet === "create" && (
        <NewAccountSheet path={path} account={account} onClose={closeSheet} />
      )}
    </Card>
  );
}
