import type { ParseKeys } from "i18next";
import type { ComponentType, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NewChargeFlow } from "@/features/billing";
import { MeetingFormSheet } from "@/features/calendar";
import { ClientFormSheet, ClientPickerSheet } from "@/features/clients";
import { ImportSourceSheet } from "@/features/imports";
import { LeadFormSheet } from "@/features/leads";
import { LimitFormSheet } from "@/features/limits";
import { NoteFormSheet } from "@/features/notes";
import { GeneratePlanSheet } from "@/features/plans";
import { TaskFormSheet } from "@/features/tasks";
import { MenuSheet } from "@/shared/components";
import type { IconName } from "@/shared/design";

/** A `ClientSheet` opens once the user has picked a client. */
type CreationOption = { icon: IconName; titleKey: ParseKeys } & (
  | { Sheet: ComponentType<{ onClose(): void }> }
  | { ClientSheet: ComponentType<{ clientId: string; onClose(): void }> }
);

/** The create menu, in order. */
const CREATION_OPTIONS = {
  client: { icon: "account-plus-outline", titleKey: "clients.add", Sheet: ClientFormSheet },
  lead: { icon: "filter-plus-outline", titleKey: "leads.add", Sheet: LeadFormSheet },
  meeting: {
    icon: "calendar-plus-outline",
    titleKey: "calendar.newMeeting",
    Sheet: MeetingFormSheet,
  },
  charge: {
    icon: "receipt-text-plus-outline",
    titleKey: "billing.newCharge",
    Sheet: NewChargeFlow,
  },
  import: {
    icon: "tray-arrow-up",
    titleKey: "imports.importStatement",
    ClientSheet: ImportSourceSheet,
  },
  plan: {
    icon: "clipboard-text-outline",
    titleKey: "plans.generate",
    ClientSheet: GeneratePlanSheet,
  },
  limit: { icon: "gauge", titleKey: "limits.add", ClientSheet: LimitFormSheet },
  task: {
    icon: "checkbox-marked-circle-outline",
    titleKey: "tasks.add",
    ClientSheet: TaskFormSheet,
  },
  note: { icon: "note-text-outline", titleKey: "notes.add", ClientSheet: NoteFormSheet },
} satisfies Record<string, CreationOption>;

export type CreationKind = keyof typeof CREATION_OPTIONS;

export interface Creation {
  kind: CreationKind;
  clientId?: string;
}

interface CreateMenuSheetProps {
  onSelect(kind: CreationKind): void;
  onClose(): void;
}

export function CreateMenuSheet({ onSelect, onClose }: CreateMenuSheetProps): ReactNode {
  const { t } = useTranslation();
  const items = (Object.keys(CREATION_OPTIONS) as CreationKind[]).map((kind) => ({
    icon: CREATION_OPTIONS[kind].icon,
    title: t(CREATION_OPTIONS[kind].titleKey),
    onPress: () => onSelect(kind),
  }));
  return <MenuSheet title={t("home.create")} items={items} onClose={onClose} />;
}

interface CreationSheetProps {
  creation: Creation;
  /** Null ends the creation. */
  onChange(creation: Creation | null): void;
}

export function CreationSheet({
  creation: { kind, clientId },
  onChange,
}: CreationSheetProps): ReactNode {
  const { t } = useTranslation();
  const option: CreationOption = CREATION_OPTIONS[kind];
  const closeSheet = (): void => onChange(null);

  if ("Sheet" in option) return <option.Sheet onClose={closeSheet} />;
  if (clientId) return <option.ClientSheet clientId={clientId} onClose={closeSheet} />;
  return (
    <ClientPickerSheet
      title={t("home.chooseClient")}
      onSelect={(client) => onChange({ kind, clientId: client.id })}
      onClose={closeSheet}
    />
  );
}
