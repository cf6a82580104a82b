import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "@/constants/theme";
import type { Schema } from "@/services/api";
import { Card, IconButton, Row, Text } from "@/shared/design";
import { useAmountMask, useRelativeDates } from "@/shared/hooks";
import { capitalizeText } from "@/shared/utils";

interface NoteCardProps {
  note: Schema<"Note">;
  onEdit(): void;
}

export function NoteCard({ note, onEdit }: NoteCardProps): ReactNode {
  const { t } = useTranslation();
  const maskText = useAmountMask();
  const { formatInstant } = useRelativeDates();
  return (
    <Card style={styles.card}>
      <Row justify="space-between" style={styles.header}>
        <Text variant="button" color="onSurfaceVariant">
          {capitalizeText(formatInstant(note.createdAt))}
        </Text>
        <IconButton
          requiresConnection
          icon="pencil-outline"
          color="onSurfaceVariant"
          label={t("notes.edit")}
          onPress={onEdit}
        />
      </Row>
      <Text selectable variant="row">
        {maskText(note.text)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  header: { marginVertical: -spacing.md, marginRight: -spacing.md },
});
