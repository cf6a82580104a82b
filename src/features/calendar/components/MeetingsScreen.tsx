import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PagedList, QueryBoundary, ScreenLayout } from "@/shared/components";
import { FloatingButton, StateMessage } from "@/shared/design";
import { useOwnClientId, useUser } from "@/shared/hooks";
import { useUpcomingMeetings } from "../hooks/meetingQueries";
import { MeetingRow } from "./MeetingRow";

/** The signed-in client's upcoming meetings. */
export function MeetingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { educatorName } = useUser();
  const query = useUpcomingMeetings(useOwnClientId());
  const emptyState = (
    <StateMessage
      icon="calendar-blank-outline"
      title={t("booking.noMeetings")}
      description={t("booking.noMeetingsDescription", { name: educatorName })}
    />
  );
  return (
    <ScreenLayout title={t("booking.meetings")}>
      <QueryBoundary query={query}>
        {({ items }) => (
          <PagedList
            query={query}
            items={items}
            getKey={(meeting) => meeting.id}
            renderRow={(meeting) => <MeetingRow key={meeting.id} meeting={meeting} />}
            emptyState={emptyState}
          />
        )}
      </QueryBoundary>
      <FloatingButton label={t("calendar.book")} onPress={() => navigation.navigate("Booking")} />
    </ScreenLayout>
  );
}
