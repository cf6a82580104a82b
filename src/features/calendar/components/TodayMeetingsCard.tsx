import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Schema } from "@/services/api";
import { Avatar, Card, ListRow } from "@/shared/design";
import { useToday } from "@/shared/hooks";
import { MeetingRow } from "./MeetingRow";

export function TodayMeetingsCard({ meetings }: { meetings: Schema<"TodayMeeting">[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const date = useToday();
  const openCalendar = (): void =>
    navigation.navigate("EducatorTabs", { screen: "Calendar", params: { date } });
  return (
    <Card
      isList
      title={t("calendar.today")}
      action={{ label: t("calendar.title"), onPress: openCalendar }}
    >
      {meetings.map((meeting) => (
        <MeetingRow
          key={meeting.id}
          meeting={meeting}
          badge={
            meeting.hasRecentPlan ? { tone: "positive", label: t("calendar.planReady") } : undefined
          }
        />
      ))}
      {meetings.length === 0 && (
        <ListRow
          leading={<Avatar icon="calendar-blank-outline" accent="slate" />}
          title={t("calendar.noMeetingsToday")}
          titleColor="onSurfaceVariant"
        />
      )}
    </Card>
  );
}
