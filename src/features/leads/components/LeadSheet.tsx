import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet, ModalSheet, SheetRows } from "@/shared/components";
import { Button, IconButton, ListRow } from "@/shared/design";
import { useOpenClientSection } from "@/shared/hooks";
import { showToast } from "@/shared/utils";
import { useConversion } from "../hooks/leadActions";
import { useDeleteLead } from "../hooks/leadQueries";
import type { Lead } from "../utils/leads";
import { LeadFormSheet } from "./LeadFormSheet";
import { LeadSummary } from "./LeadSummary";
import { StageSheet } from "./StageSheet";

/** A lead's details, replaced by the sheet of the action that the user chooses. */
export function LeadSheet({ lead, onClose }: { lead: Lead; onClose(): void }): ReactNode {
  const { id, name, clientId } = lead;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openClientSection = useOpenClientSection();
  const deleteLead = useDeleteLead(id);
  const { convertLead, isConverting } = useConversion(lead);
  const [action, setAction] = useState<"edit" | "move" | "delete" | null>(null);
  const showDetails = (): void => setAction(null);

  async function handleDelete(): Promise<void> {
    await deleteLead.mutateAsync();
    showToast(t("common.deleted"));
    onClose();
  }

  function openMeetingForm(): void {
    onClose();
    const attendee = clientId ? { name, clientId } : { name, leadId: id };
    navigation.navigate("EducatorTabs", { screen: "Calendar", params: { attendee } });
  }

  if (action === "edit") return <LeadFormSheet lead={lead} onClose={showDetails} />;
  if (action === "move") return <StageSheet lead={lead} onClose={onClose} />;
  if (action === "delete") {
    return (
      <ConfirmSheet
        title={t("common.deleteQuestion", { name })}
        message={t(clientId ? "leads.deleteConvertedMessage" : "leads.deleteMessage")}
        confirmLabel={t("leads.delete")}
        onConfirm={handleDelete}
        onClose={showDetails}
      />
    );
  }

  const footer = clientId ? (
    <Button
      label={t("leads.openClient")}
      onPress={() => {
        onClose();
        openClientSection(clientId, "Overview");
      }}
    />
  ) : (
    <Button
      requiresConnection
      icon="account-check-outline"
      label={t("leads.convert")}
      isLoading={isConverting}
      onPress={convertLead}
    />
  );
  return (
    <ModalSheet
      title={name}
      footer={footer}
      onClose={onClose}
      actions={
        <IconButton
          requiresConnection
          icon="pencil-outline"
          label={t("leads.edit")}
          onPress={() => setAction("edit")}
        />
      }
    >
      <LeadSummary lead={lead} />
      <SheetRows>
        {clientId === null && (
          <ListRow
            requiresConnection
            icon="swap-horizontal"
            title={t("leads.moveTo")}
            onPress={() => setAction("move")}
          />
        )}
        <ListRow
          requiresConnection
          icon="calendar-plus-outline"
          title={t("calendar.book")}
          onPress={openMeetingForm}
        />
        <ListRow
          requiresConnection
          icon="trash-can-outline"
          title={t("leads.delete")}
          titleColor="negative"
          onPress={() => setAction("delete")}
        />
      </SheetRows>
    </ModalSheet>
  );
}
