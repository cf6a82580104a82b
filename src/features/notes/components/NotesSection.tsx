import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "@/constants/theme";
import type { Schema } from "@/services/api";
import { QueryBoundary, VirtualList } from "@/shared/components";
import { FloatingButton, Icon, Row, StateMessage, Text } from "@/shared/design";
import type { ClientSectionProps } from "@/shared/hooks";
import { useNotes } from "../hooks/noteQueries";
import { NoteCard } from "./NoteCard";
import { NoteFormSheet } from "./NoteFormSheet";

export function NotesSection({ clientId }: ClientSectionProps): ReactNode {
  const { t } = useTranslation();
  const query = useNotes(clientId);
  const [openForm, setOpenForm] = useState<{ note?: Schema<"Note"> } | null>(null);
  const privacyHint = (
    <Row style={styles.hint}>
      <Icon name="lock-outline" size={16} color="onSurfaceVariant" />
      <Text color="onSurfaceVariant">{t("notes.privacy")}</Text>
    </Row>
  );
  const emptyState = (
    <StateMessage
      icon="note-text-outline"
      title={t("notes.emptyTitle")}
      description={t("notes.emptyDescription")}
    />
  );
  return (
    <>
      <QueryBoundary query={query}>
        {({ items }) => (
          <VirtualList
            query={query}
            data={items}
            header={items.length > 0 && privacyHint}
            emptyState={emptyState}
            keyExtractor={(note) => note.id}
            renderItem={({ item: note }) => (
              <NoteCard note={note} onEdit={() => setOpenForm({ note })} />
            )}
          />
        )}
      </QueryBoundary>
      <FloatingButton label={t("notes.add")} onPress={() => setOpenForm({})} />
      {openForm && (
        <NoteFormSheet {...openForm} clientId={clientId} onClose={() => setOpenForm(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
