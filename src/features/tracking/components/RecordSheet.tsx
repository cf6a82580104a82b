import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Schema } from "@/services/api";
import { ModalSheet } from "@/shared/components";
import { Button, IconButton } from "@/shared/design";
import { useIsEducator } from "@/shared/hooks";
import type { RecordSheetOptions, TrackedRecord } from "../types";
import { EntryHistory } from "./EntryHistory";
import { HistoryChart } from "./HistoryChart";
import { MonthEntrySheet } from "./MonthEntrySheet";
import { RecordEditor } from "./RecordEditor";

interface RecordSheetProps<Item> {
  options: RecordSheetOptions<Item>;
  record: Item;
  onClose(): void;
}

/** A record's figures, chart and history. For an educator, it leads to the forms that change them. */
export function RecordSheet<Item extends TrackedRecord>(props: RecordSheetProps<Item>): ReactNode {
  const { options, record, onClose } = props;
  const { resource, getName, Summary } = options;
  const { t } = useTranslation();
  const isEducator = useIsEducator();
  const [isEditing, setIsEditing] = useState(false);
  const [entryForm, setEntryForm] = useState<{ entry?: Schema<"MonthEntry"> } | null>(null);

  if (isEditing) return <RecordEditor {...props} />;
  if (entryForm)
    return <MonthEntrySheet {...props} {...entryForm} onClose={() => setEntryForm(null)} />;

  const educatorControls = isEducator && {
    actions: (
      <IconButton
        requiresConnection
        icon="pencil-outline"
        label={t(`${resource}.edit`)}
        onPress={() => setIsEditing(true)}
      />
    ),
    footer: (
      <Button requiresConnection label={t(`${resource}.update`)} onPress={() => setEntryForm({})} />
    ),
  };
  return (
    <ModalSheet title={getName(record)} onClose={onClose} {...educatorControls}>
      <Summary record={record} />
      <HistoryChart resource={resource} trend={record.trend} projection={record.projection} />
      <EntryHistory
        entries={record.entries}
        onSelect={isEducator ? (entry) => setEntryForm({ entry }) : undefined}
      />
    </ModalSheet>
  );
}
