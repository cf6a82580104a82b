import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Schema } from "@/services/api";
import { QueryBoundary, ScreenLayout, ScrollPage } from "@/shared/components";
import { Avatar, Button, Card, ListRow, Notice, StateMessage } from "@/shared/design";
import { useOpenWebsite, useOwnClientId, useUser } from "@/shared/hooks";
import { describeError, playSuccessHaptic, showToast } from "@/shared/utils";
import { useBookingOptions, useBookSlot } from "../hooks/meetingQueries";
import { useIntervalText } from "../hooks/useIntervalText";
import type { Meeting } from "../utils/meetings";
import { SlotPicker } from "./SlotPicker";

/** `meetingId` is the meeting to reschedule. `slug` comes from the booking link that opened the screen. */
export type BookingParams = { meetingId?: string; slug?: string } | undefined;

/** The signed-in client picks one of their educator's free slots. */
export function BookingScreen({
  route,
  navigation,
}: NativeStackScreenProps<{ Booking: BookingParams }, "Booking">): ReactNode {
  const { meetingId, slug } = route.params ?? {};
  const { t } = useTranslation();
  const openWebsite = useOpenWebsite();
  const describeInterval = useIntervalText();
  const { educatorName: name } = useUser();
  const clientId = useOwnClientId();
  const query = useBookingOptions(clientId);
  const bookSlot = useBookSlot(clientId, meetingId);
  const [selectedStart, setSelectedStart] = useState<string>();
  const slots = query.data?.days?.flatMap((day) => day.slots) ?? [];
  const selectedSlot = slots.find((slot) => slot.start === selectedStart);

  function reportBooking(meeting: Meeting): void {
    playSuccessHaptic();
    showToast(t("booking.booked", { ...describeInterval(meeting) }));
    navigation.goBack();
  }

  function submitSlot(): void {
    if (!selectedSlot) return;
    bookSlot.mutate(
      { start: selectedSlot.start },
      { onSuccess: reportBooking, onError: () => void query.refetch() },
    );
  }

  function renderOptions({ days, slotMinutes, timeZoneName }: Schema<"BookingOptions">): ReactNode {
    if (days === null) {
      return (
        <StateMessage
          icon="calendar-alert-outline"
          tone="warning"
          title={t("booking.unavailable")}
          description={t("errors.api.calendar_unavailable")}
        >
          <Button label={t("common.retry")} isLoading={query.isFetching} onPress={query.refetch} />
        </StateMessage>
      );
    }
    if (days.length === 0)
      return (
        <StateMessage
          icon="calendar-remove-outline"
          tone="neutral"
          title={t("booking.noSlots")}
          description={t("booking.noSlotsDescription", { name })}
        />
      );
    return (
      <>
        <Card isList>
          <ListRow
            leading={<Avatar name={name} />}
            title={name}
            subtitle={t("booking.duration", { minutes: slotMinutes })}
          />
        </Card>
        <SlotPicker
          days={days}
          timeZoneName={timeZoneName}
          selectedStart={selectedStart}
          onChange={setSelectedStart}
        />
      </>
    );
  }

  const footer = (
    <>
      {bookSlot.error && bookSlot.variables.start === selectedStart && (
        <Notice tone="negative" message={describeError(bookSlot.error)} />
      )}
      <Button
        requiresConnection
        isDisabled={!selectedSlot}
        isLoading={bookSlot.isPending}
        onPress={submitSlot}
        label={
          selectedSlot
            ? t("booking.confirm", { times: describeInterval(selectedSlot).times })
            : t("booking.chooseTime")
        }
      />
    </>
  );
  return (
    <ScreenLayout
      title={t(meetingId ? "calendar.reschedule" : "calendar.book")}
      footer={slots.length > 0 && footer}
    >
      <QueryBoundary query={query}>
        {(options) => (
          <ScrollPage onRefresh={query.refetch}>
            {slug !== undefined && slug !== options.slug && (
              <Notice
                tone="warning"
                message={t("booking.otherEducator")}
                onPress={() => openWebsite(`/book/${encodeURIComponent(slug)}`)}
              />
            )}
            {renderOptions(options)}
          </ScrollPage>
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}
