import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useAccounts } from "@/features/accounts";
import { CategoryChips } from "@/features/categories";
import type { RequestBody, Schema } from "@/services/api";
import type { Confirmation } from "@/shared/components";
import {
  FormChoiceField,
  FormDateField,
  FormMoneyField,
  FormSheet,
  FormTextField,
  useSubmittableForm,
  type SubmittableForm,
} from "@/shared/forms";

export type EntryFields = RequestBody<"/clients/{clientId}/transactions", "post">;

/** `amountCents` is unsigned here. */
type EntryValues = EntryFields & { isInflow: boolean };

interface EntryFieldProps {
  clientId: string;
  form: SubmittableForm<EntryValues>;
}

function CategoryField({ clientId, form }: EntryFieldProps): ReactNode {
  const isInflow = useWatch({ control: form.control, name: "isInflow" });
  const { value, onChange } = useController({ control: form.control, name: "categoryId" }).field;
  return (
    <CategoryChips clientId={clientId} isInflow={isInflow} selectedId={value} onSelect={onChange} />
  );
}

function AccountField({ clientId, form }: EntryFieldProps): ReactNode {
  const { t } = useTranslation();
  const accounts = useAccounts(clientId).data?.items ?? [];
  const options = [
    { value: null, label: t("transactions.noAccount") },
    ...accounts.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <FormChoiceField
      form={form}
      name="accountId"
      label={t("common.account")}
      options={options}
      isOptional
    />
  );
}

interface EntryFormSheetProps {
  clientId: string;
  title: string;
  /** The transaction or import row to edit. */
  entry?: Schema<"Transaction"> | Schema<"ImportRow">;
  /** The date of a new entry. */
  defaultDate?: string;
  hasAccountField?: boolean;
  deletion?: Confirmation;
  onSave(fields: EntryFields): Promise<unknown>;
  onClose(): void;
}

/** The form that transactions and the rows of an import share. */
export function EntryFormSheet({
  clientId,
  entry,
  defaultDate,
  hasAccountField,
  onSave,
  ...sheetProps
}: EntryFormSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useSubmittableForm<EntryValues>({
    defaultValues: {
      isInflow: entry !== undefined && entry.amountCents > 0,
      amountCents: entry && Math.abs(entry.amountCents),
      description: entry?.description ?? "",
      date: entry?.date ?? defaultDate,
      categoryId: entry?.categoryId,
      accountId: entry && "accountId" in entry ? entry.accountId : null,
    },
    async onSubmit({ isInflow, amountCents, categoryId, ...fields }) {
      // An unchanged category is left out, so that it stays automatic.
      await onSave({
        ...fields,
        amountCents: isInflow ? amountCents : -amountCents,
        categoryId: categoryId === entry?.categoryId ? undefined : categoryId,
      });
      sheetProps.onClose();
    },
  });
  const directionOptions = [
    { value: false, label: t("transactions.moneyOut") },
    { value: true, label: t("transactions.moneyIn") },
  ];
  return (
    <FormSheet form={form} {...sheetProps}>
      <FormChoiceField
        form={form}
        name="isInflow"
        label={t("common.type")}
        options={directionOptions}
        isSegmented
      />
      <FormMoneyField
        form={form}
        name="amountCents"
        label={t("common.amount")}
        nextField="description"
      />
      <FormTextField form={form} name="description" label={t("common.description")} />
      <FormDateField form={form} name="date" label={t("common.date")} />
      <CategoryField clientId={clientId} form={form} />
      {hasAccountField && <AccountField clientId={clientId} form={form} />}
    </FormSheet>
  );
}
