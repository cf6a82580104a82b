import { useState, type ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useClients } from "@/features/clients";
import { searchLeads, useLeads } from "@/features/leads";
import { SheetRows } from "@/shared/components";
import { Avatar, ListRow, Notice, SearchBar, Spinner, Stack, Text } from "@/shared/design";
import { ExpandableField, useFormField, type FormFieldProps } from "@/shared/forms";
import { useDebouncedValue } from "@/shared/hooks";
import { describeError } from "@/shared/utils";
import { getAttendeeKind, type Attendee } from "../utils/meetings";

const MAX_LISTED_COUNT = 20;

function AttendeePicker({ onSelect }: { onSelect(attendee: Attendee): void }): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const debouncedSearch = useDebouncedValue(search);
  const clientsQuery = useClients({ search: debouncedSearch });
  const leadsQuery = useLeads();
  const unconvertedLeads = leadsQuery.data?.items.filter((lead) => lead.clientId === null) ?? [];
  const attendees: Attendee[] = [
    ...(clientsQuery.data?.items ?? []).map(({ id, name }) => ({ name, clientId: id })),
    ...searchLeads(unconvertedLeads, debouncedSearch).map(({ id, name }) => ({ name, leadId: id })),
  ];

  function renderStatus(): ReactNode {
    const failedQuery = [clientsQuery, leadsQuery].find((query) => query.error);
    if (failedQuery)
      return (
        <Notice
          tone="negative"
          message={describeError(failedQuery.error)}
          onPress={failedQuery.refetch}
        />
      );
    if (clientsQuery.isLoading || leadsQuery.isLoading) return <Spinner />;
    if (attendees.length === 0)
      return <Text color="onSurfaceVariant">{t("calendar.noAttendees")}</Text>;
    return (
      attendees.length > MAX_LISTED_COUNT && (
        <Text color="onSurfaceVariant">{t("calendar.moreAttendees")}</Text>
      )
    );
  }

  return (
    <Stack>
      <SearchBar
        placeholder={t("calendar.searchAttendees")}
        value={search}
        onChangeText={setSearch}
      />
      <SheetRows>
        {attendees.slice(0, MAX_LISTED_COUNT).map((attendee) => (
          <ListRow
            key={attendee.clientId ?? attendee.leadId}
            isCompact
            leading={<Avatar name={attendee.name} />}
            title={attendee.name}
            subtitle={t(`calendar.kinds.${getAttendeeKind(attendee)}`)}
            onPress={() => onSelect(attendee)}
          />
        ))}
      </SheetRows>
      {renderStatus()}
    </Stack>
  );
}

/** The form's value is an `Attendee`, or null until one is chosen. */
export function FormAttendeeField<Values extends FieldValues>(
  props: FormFieldProps<Values>,
): ReactNode {
  const { t } = useTranslation();
  const { value, onChange, labels } = useFormField<Values, Attendee | null>(props);
  return (
    <ExpandableField
      {...labels}
      valueText={value?.name ?? t("calendar.chooseAttendee")}
      renderPicker={(collapsePicker) => (
        <AttendeePicker
          onSelect={(attendee) => {
            onChange(attendee);
            collapsePicker();
          }}
        />
      )}
    />
  );
}
