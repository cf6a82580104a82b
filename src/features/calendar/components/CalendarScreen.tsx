import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryBoundary, ScreenLayout, ScrollPage, Toolbar } from "@/shared/components";
import { FloatingButton, IconButton, Notice } from "@/shared/design";
import { useDateFormatter, useToday } from "@/shared/hooks";
import { capitalizeText } from "@/shared/utils";
import { useCalendarWeek } from "../hooks/calendarQueries";
import { getWeekStart, listWeekDates } from "../utils/days";
import type { Attendee, Meeting } from "../utils/meetings";
import { BookingLinkSheet } from "./BookingLinkSheet";
import { CalendarControls, type CalendarView } from "./CalendarControls";
import { BookingNotice, SyncStatus } from "./CalendarNotices";
import { MeetingFormSheet } from "./MeetingFormSheet";
import { MeetingSheet } from "./MeetingSheet";
import { Timeline } from "./Timeline";
import { WeekAgenda } from "./WeekAgenda";
import { WeekStrip } from "./WeekStrip";

/** `date` is the selected day, today by default. `attendee` opens the form of a new meeting. */
export type CalendarParams = { date?: string; attendee?: Attendee } | undefined;

type OpenSheet =
  { name: "share" } | { name: "add"; time?: string } | { name: "meeting"; meeting: Meeting };

export function CalendarScreen({
  route,
  navigation,
}: BottomTabScreenProps<{ Calendar: CalendarParams }>): ReactNode {
  const { t } = useTranslation();
  const rootNavigation = useNavigation();
  const formatDate = useDateFormatter();
  const today = useToday();
  const { date = today, attendee } = route.params ?? {};
  const [view, setView] = useState<CalendarView>("day");
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const query = useCalendarWeek(getWeekStart(date));
  const weekDates = listWeekDates(date);
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);

  function selectDate(newDate: string): void {
    navigation.setParams({ date: newDate });
  }

  function showDay(newDate: string): void {
    selectDate(newDate);
    setView("day");
  }

  function openMeeting(meeting: Meeting): void {
    setOpenSheet({ name: "meeting", meeting });
  }

  function closeSheet(): void {
    setOpenSheet(null);
    navigation.setParams({ attendee: undefined });
  }

  const actions = (
    <>
      <IconButton
        icon="share-variant-outline"
        label={t("calendar.shareBookingLink")}
        isDisabled={!query.data}
        onPress={() => setOpenSheet({ name: "share" })}
      />
      <IconButton
        icon="clock-edit-outline"
        label={t("availability.title")}
        onPress={() => rootNavigation.navigate("Availability")}
      />
    </>
  );
  return (
    <ScreenLayout
      title={capitalizeText(formatDate(date, isCurrentYear ? "monthName" : "month"))}
      actions={actions}
    >
      <Toolbar>
        <CalendarControls
          view={view}
          date={date}
          onViewChange={setView}
          onDateChange={selectDate}
        />
        {view === "day" && (
          <WeekStrip
            dates={weekDates}
            selectedDate={date}
            meetings={query.data?.meetings ?? []}
            onSelect={selectDate}
          />
        )}
      </Toolbar>
      <QueryBoundary query={query}>
        {(week) => (
          <ScrollPage key={view} onRefresh={query.refetch}>
            <BookingNotice week={week} />
            {view === "day" && week.availability.blockedDates.includes(date) && (
              <Notice
                tone="neutral"
                icon="calendar-remove-outline"
                message={t("calendar.blockedDay")}
              />
            )}
            {view === "day" ? (
              <Timeline
                week={week}
                date={date}
                onOpenMeeting={openMeeting}
                onSelectTime={(time) => setOpenSheet({ name: "add", time })}
              />
            ) : (
              <WeekAgenda
                week={week}
                dates={weekDates}
                onOpenMeeting={openMeeting}
                onSelectDate={showDay}
              />
            )}
            <SyncStatus connection={week.connection} />
          </ScrollPage>
        )}
      </QueryBoundary>
      <FloatingButton
        isIconOnly
        label={t("calendar.newMeeting")}
        onPress={() => setOpenSheet({ name: "add" })}
      />
      {openSheet?.name === "share" && query.data && (
        <BookingLinkSheet availability={query.data.availability} onClose={closeSheet} />
      )}
      {openSheet?.name === "meeting" && (
        <MeetingSheet meeting={openSheet.meeting} onClose={closeSheet} />
      )}
      {(openSheet?.name === "add" || attendee) && (
        <MeetingFormSheet
          defaults={{
            attendee,
            date,
            time: openSheet?.name === "add" ? openSheet.time : undefined,
            durationMinutes: query.data?.availability.slotMinutes,
          }}
          onSaved={selectDate}
          onClose={closeSheet}
        />
      )}
    </ScreenLayout>
  );
}
