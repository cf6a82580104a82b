import { CommonActions, useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  AmountVisibilityButton,
  NoResults,
  OptionSheet,
  PagedList,
  QueryBoundary,
  ScreenLayout,
  Toolbar,
} from "@/shared/components";
import {
  Button,
  Chip,
  ChipGroup,
  FloatingButton,
  IconButton,
  SearchBar,
  StateMessage,
} from "@/shared/design";
import { useDebouncedValue, useOpenClientSection } from "@/shared/hooks";
import { useClients, type ClientFilter, type ClientListOptions } from "../hooks/clientQueries";
import { ClientFormSheet } from "./ClientFormSheet";
import { ClientRow } from "./ClientRow";

const FILTERS = ["all", "attention", "invited"] as const;
const SORT_ORDERS = ["name", "urgency", "balance", "newest"] as const;

interface ClientsScreenProps {
  route: { params?: { filter: ClientFilter } };
}

export function ClientsScreen({ route }: ClientsScreenProps): ReactNode {
  const filter = route.params?.filter ?? "all";
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openClientSection = useOpenClientSection();
  const [search, setSearch] = useState("");
  const [sort, setSort] = useState<ClientListOptions["sort"]>("name");
  const [openSheet, setOpenSheet] = useState<"add" | "sort" | null>(null);
  const query = useClients({ search: useDebouncedValue(search), filter, sort });
  const counts = query.data?.counts;
  const hasClients = counts !== undefined && counts.all > 0;
  const closeSheet = (): void => setOpenSheet(null);

  function setFilter(newFilter: ClientFilter): void {
    navigation.dispatch(CommonActions.setParams({ filter: newFilter }));
  }

  function clearFilters(): void {
    setSearch("");
    setFilter("all");
  }

  const firstClientPrompt = (
    <StateMessage
      icon="account-multiple-plus-outline"
      title={t("clients.emptyTitle")}
      description={t("clients.emptyDescription")}
    >
      <Button
        requiresConnection
        icon="plus"
        label={t("clients.add")}
        onPress={() => setOpenSheet("add")}
      />
    </StateMessage>
  );
  return (
    <ScreenLayout
      title={t("clients.title")}
      actions={
        hasClients && (
          <>
            <AmountVisibilityButton />
            <IconButton
              icon="sort"
              label={t("clients.sortTitle")}
              onPress={() => setOpenSheet("sort")}
            />
          </>
        )
      }
    >
      {hasClients && (
        <Toolbar>
          <SearchBar placeholder={t("clients.search")} value={search} onChangeText={setSearch} />
          <ChipGroup isScrollable>
            {FILTERS.map((option) => (
              <Chip
                key={option}
                label={`${t(`clients.filters.${option}`)} ${counts[option]}`}
                isSelected={option === filter}
                onPress={() => setFilter(option)}
              />
            ))}
          </ChipGroup>
        </Toolbar>
      )}
      <QueryBoundary query={query}>
        {({ items }) => (
          <PagedList
            query={query}
            items={items}
            getKey={(client) => client.id}
            renderRow={(client) => (
              <ClientRow client={client} onPress={() => openClientSection(client.id, "Overview")} />
            )}
            emptyState={hasClients ? <NoResults onClear={clearFilters} /> : firstClientPrompt}
          />
        )}
      </QueryBoundary>
      {hasClients && (
        <FloatingButton label={t("clients.add")} onPress={() => setOpenSheet("add")} />
      )}
      {openSheet === "add" && <ClientFormSheet onClose={closeSheet} />}
      {openSheet === "sort" && (
        <OptionSheet
          title={t("clients.sortTitle")}
          options={SORT_ORDERS.map((value) => ({ value, title: t(`clients.sortOrders.${value}`) }))}
          selectedValue={sort}
          onSelect={setSort}
          onClose={closeSheet}
        />
      )}
    </ScreenLayout>
  );
}
