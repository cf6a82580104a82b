import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Schema } from "@/services/api";
import { ModalSheet, NoResults, QueryBoundary, SheetRows } from "@/shared/components";
import { Avatar, Button, ListRow, SearchBar, StateMessage } from "@/shared/design";
import { useDebouncedValue } from "@/shared/hooks";
import { useClients } from "../hooks/clientQueries";

interface ClientPickerProps {
  onSelect(client: Schema<"ClientSummary">): void;
}

export function ClientPicker({ onSelect }: ClientPickerProps): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const query = useClients({ search: useDebouncedValue(search) });
  if (query.data?.counts.all === 0)
    return <StateMessage icon="account-multiple-plus-outline" title={t("clients.emptyTitle")} />;
  return (
    <>
      <SearchBar placeholder={t("clients.search")} value={search} onChangeText={setSearch} />
      <QueryBoundary query={query}>
        {({ items }) => (
          <SheetRows>
            {items.length === 0 && <NoResults onClear={() => setSearch("")} />}
            {items.map((client) => (
              <ListRow
                key={client.id}
                leading={<Avatar name={client.name} />}
                title={client.name}
                onPress={() => onSelect(client)}
              />
            ))}
            {query.hasNextPage && (
              <Button
                variant="text"
                label={t("common.showMore")}
                isLoading={query.isFetchingNextPage}
                onPress={query.fetchNextPage}
              />
            )}
          </SheetRows>
        )}
      </QueryBoundary>
    </>
  );
}

/** Selecting a client closes the sheet first, so `onSelect` can open another. */
export function ClientPickerSheet({
  title,
  onSelect,
  onClose,
}: ClientPickerProps & { title: string; onClose(): void }): ReactNode {
  function handleSelect(client: Schema<"ClientSummary">): void {
    onClose();
    onSelect(client);
  }
  return (
    <ModalSheet title={title} onClose={onClose}>
      <ClientPicker onSelect={handleSelect} />
    </ModalSheet>
  );
}
