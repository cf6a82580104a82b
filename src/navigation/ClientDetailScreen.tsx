import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ClientMenuButton, useClient } from "@/features/clients";
import { ImportButton } from "@/features/imports";
import { ScreenLayout } from "@/shared/components";
import type { ClientSection } from "@/shared/hooks";
import { ClientSectionTabs } from "./ClientSectionTabs";

const SECTIONS: ClientSection[] = [
  "Overview",
  "Transactions",
  "Limits",
  "Debts",
  "Goals",
  "Tasks",
  "Plans",
  "Notes",
  "Banks",
];

export function ClientDetailScreen({ route }: StaticScreenProps<{ clientId: string }>): ReactNode {
  const { clientId } = route.params;
  const { data: client } = useClient(clientId);
  const actions = (
    <>
      <ImportButton clientId={clientId} appearance="icon" />
      {client && <ClientMenuButton client={client} />}
    </>
  );
  return (
    <ScreenLayout title={client?.name ?? ""} actions={actions}>
      <ClientSectionTabs clientId={clientId} sections={SECTIONS} />
    </ScreenLayout>
  );
}
