import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "@/constants/theme";
import { Avatar, Button, Card, ListRow } from "@/shared/design";
import { useUser } from "@/shared/hooks";
import type { Meeting } from "../utils/meetings";
import { MeetingRow } from "./MeetingRow";

export function NextMeetingCard({ meeting }: { meeting: Meeting | undefined }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { educatorName } = useUser();
  return (
    <Card
      isList
      title={t("booking.nextMeeting")}
      action={
        meeting && {
          label: t("booking.allMeetings"),
          onPress: () => navigation.navigate("Meetings"),
        }
      }
    >
      {meeting ? (
        <MeetingRow key={meeting.id} meeting={meeting} />
      ) : (
        <ListRow
          leading={<Avatar name={educatorName} />}
          title={educatorName}
          subtitle={t("booking.noMeetings")}
        />
      )}
      <Button
        requiresConnection
        variant="tonal"
        icon="calendar-plus-outline"
        label={t("calendar.book")}
        style={styles.button}
        onPress={() => navigation.navigate("Booking")}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: spacing.lg, marginTop: spacing.xs, marginBottom: spacing.md },
});
