import dayjs from "dayjs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/constants/theme";
import { Avatar, Card, Chip, ChipGroup, IconButton, Row, Text, Touchable } from "@/shared/design";
import { useOpenClientSection, useToday, useUser } from "@/shared/hooks";
import { getLocalDate } from "@/shared/utils";
import { useConversion } from "../hooks/leadActions";
import { getSourceLabel, type Lead } from "../utils/leads";
import { ContactChip } from "./ContactChip";

/** An open lead that has not moved for this long is marked. */
const STALE_DAY_COUNT = 7;
/** Shorter than the hold that starts a drag. */
const MAX_TAP_DURATION_MS = 280;

/** A handled long press suppresses `onPress`, so dropping a card does not open it. */
function ignoreLongPress(): void {}

export interface LeadCardHandlers {
  onOpen(lead: Lead): void;
  onChooseStage(lead: Lead): void;
}

function LeadChips({ lead }: { lead: Lead }): ReactNode {
  const { clientId, stage, phone } = lead;
  const { t } = useTranslation();
  const openClientSection = useOpenClientSection();
  const { convertLead, isConverting } = useConversion(lead);
  const isClosing = stage === "proposal" || stage === "won";
  return (
    <ChipGroup>
      {clientId !== null && (
        <Chip
          icon="account-outline"
          label={t("leads.openClient")}
          onPress={() => openClientSection(clientId, "Overview")}
        />
      )}
      {clientId === null && isClosing && (
        <Chip
          isTonal
          requiresConnection
          icon="account-check-outline"
          label={t("leads.convertShort")}
          isDisabled={isConverting}
          onPress={convertLead}
        />
      )}
      {phone === "" ? (
        <ContactChip lead={lead} channel="email" />
      ) : (
        <ContactChip lead={lead} channel="whatsapp" />
      )}
      {phone !== "" && !isClosing && <ContactChip lead={lead} channel="call" />}
    </ChipGroup>
  );
}

export function LeadCard({
  lead,
  onOpen,
  onChooseStage,
}: LeadCardHandlers & { lead: Lead }): ReactNode {
  const { name, stage, source, stageChangedAt } = lead;
  const { t } = useTranslation();
  const { timeZone } = useUser();
  const dayCount = Math.max(
    0,
    dayjs(useToday()).diff(getLocalDate(stageChangedAt, timeZone), "day"),
  );
  const isStale = dayCount >= STALE_DAY_COUNT && stage !== "won" && stage !== "lost";
  return (
    <Card isList>
      <Row style={styles.header}>
        <Touchable
          onPress={() => onOpen(lead)}
          delayLongPress={MAX_TAP_DURATION_MS}
          onLongPress={ignoreLongPress}
          style={styles.summary}
        >
          <Avatar name={name} />
          <View style={styles.texts}>
            <Text variant="row" numberOfLines={2}>
              {name}
            </Text>
            <Text color={isStale ? "warning" : "onSurfaceVariant"} numberOfLines={2}>
              {getSourceLabel(source, t)} · {t("leads.daysInStage", { count: dayCount })}
            </Text>
          </View>
        </Touchable>
        {lead.clientId === null && (
          <IconButton
            requiresConnection
            icon="drag-vertical"
            color="onSurfaceVariant"
            label={t("leads.moveLeadTo", { name })}
            onPress={() => onChooseStage(lead)}
          />
        )}
      </Row>
      <View style={styles.chips}>
        {/* The list recycles cards, and a pending conversion belongs to one lead. */}
        <LeadChips key={lead.id} lead={lead} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { gap: 0 },
  summary: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  texts: { flex: 1 },
  chips: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
});
