import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { QueryBoundary, ScreenLayout, ScrollPage } from "@/shared/components";
import { Button, FloatingButton, IconButton, StateMessage } from "@/shared/design";
import { copyLink } from "@/shared/utils";
import { useLeads } from "../hooks/leadQueries";
import type { Lead } from "../utils/leads";
import { CapturePageSheet } from "./CapturePageSheet";
import { LeadBoard } from "./LeadBoard";
import { LeadFormSheet } from "./LeadFormSheet";
import { LeadSearch } from "./LeadSearch";
import { LeadSheet } from "./LeadSheet";
import { StageSheet } from "./StageSheet";

/** `leadId` is the lead whose details are open. */
export type LeadsParams = { leadId?: string } | undefined;

export function LeadsScreen({
  route,
  navigation,
}: BottomTabScreenProps<{ Leads: LeadsParams }>): ReactNode {
  const { t } = useTranslation();
  const query = useLeads();
  const [isSearching, setIsSearching] = useState(false);
  const [openSheet, setOpenSheet] = useState<"add" | "share" | null>(null);
  const [movedLead, setMovedLead] = useState<Lead | null>(null);
  const leads = query.data?.items ?? [];
  const openedLead = leads.find((lead) => lead.id === route.params?.leadId);
  const closeSheet = (): void => setOpenSheet(null);

  function openLead({ id }: Lead): void {
    Keyboard.dismiss();
    navigation.setParams({ leadId: id });
  }

  function shareCapturePage(): void {
    if (query.data) copyLink(query.data.capturePage.url);
    setOpenSheet("share");
  }

  function renderContent(): ReactNode {
    if (leads.length === 0) {
      return (
        <ScrollPage onRefresh={query.refetch}>
          <StateMessage
            icon="filter-outline"
            title={t("leads.emptyTitle")}
            description={t("leads.emptyDescription")}
          >
            <Button
              icon="share-variant-outline"
              label={t("leads.capturePage.share")}
              onPress={shareCapturePage}
            />
            <Button
              requiresConnection
              variant="text"
              label={t("leads.add")}
              onPress={() => setOpenSheet("add")}
            />
          </StateMessage>
        </ScrollPage>
      );
    }
    if (isSearching) return <LeadSearch query={query} leads={leads} onOpen={openLead} />;
    return (
      <>
        <LeadBoard
          leads={leads}
          onRefresh={query.refetch}
          onOpen={openLead}
          onChooseStage={setMovedLead}
        />
        <FloatingButton label={t("leads.add")} onPress={() => setOpenSheet("add")} />
      </>
    );
  }

  const actions = (
    <>
      <IconButton
        icon={isSearching ? "magnify-close" : "magnify"}
        label={t(isSearching ? "leads.closeSearch" : "leads.search")}
        onPress={() => setIsSearching(!isSearching)}
      />
      <IconButton
        icon="share-variant-outline"
        label={t("leads.capturePage.share")}
        onPress={shareCapturePage}
      />
    </>
  );
  return (
    <ScreenLayout title={t("leads.title")} actions={leads.length > 0 && actions}>
      <QueryBoundary query={query}>{renderContent}</QueryBoundary>
      {openSheet === "add" && <LeadFormSheet onClose={closeSheet} />}
      {openSheet === "share" && query.data && (
        <CapturePageSheet page={query.data.capturePage} onClose={closeSheet} />
      )}
      {movedLead && <StageSheet lead={movedLead} onClose={() => setMovedLead(null)} />}
      {openedLead && (
        <LeadSheet lead={openedLead} onClose={() => navigation.setParams({ leadId: undefined })} />
      )}
    </ScreenLayout>
  );
}
