import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccountFormSheet, AccountRow } from "@/features/accounts";
import type { Schema } from "@/services/api";
import { QueryBoundary, ScrollPage } from "@/shared/components";
import { Avatar, Card, FloatingButton, ListRow, Notice } from "@/shared/design";
import type { ClientSectionProps } from "@/shared/hooks";
import { useCanConnectBanks, useConnections } from "../hooks/connectionQueries";
import { ConnectBankSheet } from "./ConnectBankSheet";
import { ConnectionCard } from "./ConnectionCard";
import { NoBankMessage } from "./NoBankMessage";
import { UploadStatementButton } from "./UploadStatementButton";

type Connection = Schema<"BankConnection">;

/** A client's bank connections with their accounts, and then the accounts that no bank syncs. */
export function BanksSection({ clientId }: ClientSectionProps): ReactNode {
  const { t } = useTranslation();
  const canConnect = useCanConnectBanks();
  const query = useConnections(clientId);
  const [connectForm, setConnectForm] = useState<{ connection?: Connection } | null>(null);
  const [accountForm, setAccountForm] = useState<{ account?: Schema<"Account"> } | null>(null);

  function renderAccount(account: Schema<"Account">): ReactNode {
    return (
      <AccountRow key={account.id} account={account} onPress={() => setAccountForm({ account })} />
    );
  }

  function renderConnections(connections: Connection[]): ReactNode {
    if (connections.length === 0)
      return <NoBankMessage clientId={clientId} onConnect={() => setConnectForm({})} />;
    return (
      <>
        {!canConnect && <Notice tone="info" message={t("banks.unavailableDescription")} />}
        {connections.map((connection) => (
          <ConnectionCard
            key={connection.id}
            clientId={clientId}
            connection={connection}
            onReconnect={() => setConnectForm({ connection })}
          >
            {connection.accounts.map(renderAccount)}
          </ConnectionCard>
        ))}
      </>
    );
  }

  return (
    <>
      <QueryBoundary query={query}>
        {({ items, unlinkedAccounts }) => (
          <ScrollPage onRefresh={query.refetch}>
            {renderConnections(items)}
            <Card isList title={t(items.length > 0 ? "banks.otherAccounts" : "accounts.title")}>
              {unlinkedAccounts.map(renderAccount)}
              <ListRow
                requiresConnection
                leading={<Avatar icon="plus" accent="teal" />}
                title={t("accounts.add")}
                onPress={() => setAccountForm({})}
              />
            </Card>
            {items.length > 0 && <UploadStatementButton clientId={clientId} />}
          </ScrollPage>
        )}
      </QueryBoundary>
      {canConnect && Boolean(query.data?.items.length) && (
        <FloatingButton
          icon="bank-plus"
          label={t("banks.connect")}
          onPress={() => setConnectForm({})}
        />
      )}
      {connectForm && (
        <ConnectBankSheet
          {...connectForm}
          clientId={clientId}
          onClose={() => setConnectForm(null)}
        />
      )}
      {accountForm && (
        <AccountFormSheet
          {...accountForm}
          clientId={clientId}
          onClose={() => setAccountForm(null)}
        />
      )}
    </>
  );
}
