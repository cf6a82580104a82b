import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Schema } from "@/services/api";
import { PagedList, QueryBoundary } from "@/shared/components";
import { FloatingButton, StateMessage } from "@/shared/design";
import type { ClientSectionProps } from "@/shared/hooks";
import { useAccounts } from "../hooks/accountQueries";
import { AccountFormSheet } from "./AccountFormSheet";
import { AccountRow } from "./AccountRow";

export function AccountsSection({ clientId }: ClientSectionProps): ReactNode {
  const { t } = useTranslation();
  const query = useAccounts(clientId);
  const [openForm, setOpenForm] = useState<{ account?: Schema<"Account"> } | null>(null);
  return (
    <>
      <QueryBoundary query={query}>
        {({ items }) => (
          <PagedList
            query={query}
            items={items}
            getKey={(account) => account.id}
            renderRow={(account) => (
              <AccountRow account={account} onPress={() => setOpenForm({ account })} />
            )}
            emptyState={
              <StateMessage
                icon="bank-outline"
                title={t("accounts.emptyTitle")}
                description={t("accounts.emptyDescription")}
              />
            }
          />
        )}
      </QueryBoundary>
      <FloatingButton label={t("accounts.add")} onPress={() => setOpenForm({})} />
      {openForm && (
        <AccountFormSheet
          clientId={clientId}
          account={openForm.account}
          onClose={() => setOpenForm(null)}
        />
      )}
    </>
  );
}
