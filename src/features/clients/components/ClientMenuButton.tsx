import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Schema } from "@/services/api";
import { ConfirmSheet, MenuSheet, useAmountVisibilityItem } from "@/shared/components";
import { IconButton } from "@/shared/design";
import { maskPhone, showErrorToast, showToast } from "@/shared/utils";
import { useDeleteClient, useResendInvite } from "../hooks/clientQueries";
import { ClientFormSheet } from "./ClientFormSheet";

export function ClientMenuButton({ client }: { client: Schema<"Client"> }): ReactNode {
  const { id: clientId, name, email, phone, inviteStatus } = client;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const amountVisibilityItem = useAmountVisibilityItem();
  const resendInvite = useResendInvite(clientId);
  const deleteClient = useDeleteClient(clientId);
  const [openSheet, setOpenSheet] = useState<"menu" | "edit" | "delete" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function handleResend(): void {
    resendInvite
      .mutateAsync()
      .then(() => showToast(t("clients.inviteSent", { email })), showErrorToast);
  }

  async function handleDelete(): Promise<void> {
    await deleteClient.mutateAsync();
    showToast(t("clients.deleted", { name }));
    navigation.goBack();
  }

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t("common.moreOptions")}
        onPress={() => setOpenSheet("menu")}
      />
      {openSheet === "menu" && (
        <MenuSheet
          title={name}
          subtitle={[t(`clients.inviteStatus.${inviteStatus}`), email, maskPhone(phone)]
            .filter(Boolean)
            .join(" · ")}
          onClose={closeSheet}
          items={[
            {
              icon: "pencil-outline",
              title: t("clients.edit"),
              requiresConnection: true,
              onPress: () => setOpenSheet("edit"),
            },
            inviteStatus === "pending" && {
              icon: "email-fast-outline",
              title: t("clients.resendInvite"),
              requiresConnection: true,
              onPress: handleResend,
            },
            amountVisibilityItem,
            {
              icon: "history",
              title: t("imports.history.title"),
              onPress: () => navigation.navigate("ImportHistory", { clientId }),
            },
            {
              icon: "tag-check-outline",
              title: t("review.rules.title"),
              onPress: () => navigation.navigate("Rules", { clientId }),
            },
            {
              icon: "trash-can-outline",
              title: t("clients.delete"),
              titleColor: "negative",
              requiresConnection: true,
              onPress: () => setOpenSheet("delete"),
            },
          ]}
        />
      )}
      {openSheet === "edit" && <ClientFormSheet client={client} onClose={closeSheet} />}
      {openSheet === "delete" && (
        <ConfirmSheet
          title={t("common.deleteQuestion", { name })}
          message={t("clients.deleteMessage")}
          confirmLabel={t("clients.delete")}
          onConfirm={handleDelete}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
