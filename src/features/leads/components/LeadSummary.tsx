import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Badge, ChipGroup, Notice, Row, Stack, Text } from "@/shared/design";
import { useAmountMask, useDateFormatter, useUser } from "@/shared/hooks";
import { getLocalDate, maskPhone } from "@/shared/utils";
import { getSourceLabel, getStageBadge, type Lead } from "../utils/leads";
import { ContactChip } from "./ContactChip";

/** A lead's stage, contact details and notes. */
export function LeadSummary({ lead }: { lead: Lead }): ReactNode {
  const { stage, source, email, phone, notes, consentedAt, createdAt } = lead;
  const { t } = useTranslation();
  const { timeZone } = useUser();
  const maskText = useAmountMask();
  const formatDate = useDateFormatter();
  const formatInstant = (instant: string): string =>
    formatDate(getLocalDate(instant, timeZone), "date");
  return (
    <Stack gap="sm">
      <Row style={styles.origin}>
        <Badge {...getStageBadge(stage, t)} />
        <Text color="onSurfaceVariant">
          {getSourceLabel(source, t)} · {formatInstant(createdAt)}
        </Text>
      </Row>
      <Text selectable variant="row">
        {[email, maskPhone(phone)].filter(Boolean).join("\n")}
      </Text>
      {consentedAt !== null && (
        <Text variant="caption" color="onSurfaceVariant">
          {t("leads.consented", { date: formatInstant(consentedAt) })}
        </Text>
      )}
      <ChipGroup>
        {phone !== "" && (
          <>
            <ContactChip lead={lead} channel="whatsapp" />
            <ContactChip lead={lead} channel="call" />
          </>
        )}
        <ContactChip lead={lead} channel="email" />
      </ChipGroup>
      {notes !== "" && <Notice tone="neutral" icon="note-text-outline" message={maskText(notes)} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ origin: { flexWrap: "wrap" } });
