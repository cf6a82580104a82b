import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NoResults, PagedList, Toolbar } from "@/shared/components";
import { Avatar, ListRow, SearchBar } from "@/shared/design";
import type { PagedQuery } from "@/shared/hooks";
import type { LeadList } from "../hooks/leadQueries";
import { getSourceLabel, getStageBadge, searchLeads, type Lead } from "../utils/leads";

interface LeadSearchProps {
  query: PagedQuery<LeadList>;
  leads: Lead[];
  onOpen(lead: Lead): void;
}

/** One list over all stages, which replaces the board during a search. */
export function LeadSearch({ query, leads, onOpen }: LeadSearchProps): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  return (
    <>
      <Toolbar>
        <SearchBar
          autoFocus
          placeholder={t("leads.search")}
          value={search}
          onChangeText={setSearch}
        />
      </Toolbar>
      <PagedList
        query={query}
        items={searchLeads(leads, search)}
        getKey={(lead) => lead.id}
        emptyState={<NoResults onClear={() => setSearch("")} />}
        renderRow={(lead) => (
          <ListRow
            leading={<Avatar name={lead.name} />}
            title={lead.name}
            subtitle={getSourceLabel(lead.source, t)}
            badge={getStageBadge(lead.stage, t)}
            onPress={() => onOpen(lead)}
          />
        )}
      />
    </>
  );
}
