import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Schema } from "@/services/api";
import { FormSheet, FormTextField, useSubmittableForm } from "@/shared/forms";
import { showToast } from "@/shared/utils";
import { useSaveClient, type ClientFields } from "../hooks/clientQueries";

interface ClientFormSheetProps {
  /** The client to edit. Without it, the sheet adds one. */
  client?: Schema<"Client">;
  onClose(): void;
}

export function ClientFormSheet({ client, onClose }: ClientFormSheetProps): ReactNode {
  const { t } = useTranslation();
  const saveClient = useSaveClient(client?.id);
  const form = useSubmittableForm<ClientFields>({
    defaultValues: {
      name: client?.name ?? "",
      email: client?.email ?? "",
      phone: client?.phone ?? "",
    },
    async onSubmit(fields) {
      const { email } = await saveClient.mutateAsync(fields);
      showToast(client ? t("common.saved") : t("clients.inviteSent", { email }));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t(client ? "clients.edit" : "clients.add")}
      submitLabel={client ? undefined : t("clients.addAndInvite")}
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="name"
        kind="name"
        label={t("common.name")}
        hint={t("clients.nameHint")}
        nextField="email"
      />
      <FormTextField
        form={form}
        name="email"
        kind="email"
        errorMessages={{ already_exists: t("clients.emailTaken") }}
        label={t("common.email")}
        hint={client && t(`clients.emailHints.${client.inviteStatus}`)}
        nextField="phone"
      />
      <FormTextField form={form} name="phone" kind="phone" label={t("common.phone")} isOptional />
    </FormSheet>
  );
}
