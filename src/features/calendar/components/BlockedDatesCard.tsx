import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Card, IconButton, ListRow } from "@/shared/design";
import { FormDateField, FormSheet, useSubmittableForm } from "@/shared/forms";
import { usePeriodFormatter, useToday } from "@/shared/hooks";
import { useSaveAvailability, type Availability } from "../hooks/calendarQueries";
import type { AvailabilityEditor } from "../hooks/useAvailabilityEditor";
import { addDays, groupIntoPeriods, listDates, type DatePeriod } from "../utils/days";

function BlockDatesSheet({
  availability,
  onClose,
}: {
  availability: Availability;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const saveAvailability = useSaveAvailability();
  const form = useSubmittableForm<{ firstDate: string; lastDate: string | null }>({
    defaultValues: { firstDate: addDays(today, 1), lastDate: null },
    async onSubmit({ firstDate, lastDate }) {
      const dates =
        lastDate && lastDate > firstDate ? listDates({ firstDate, lastDate }) : [firstDate];
      await saveAvailability.mutateAsync({
        ...availability,
        blockedDates: [...availability.blockedDates, ...dates],
      });
      onClose();
    },
  });
  const minLastDate = useWatch({ control: form.control, name: "firstDate" });
  return (
    <FormSheet
      form={form}
      title={t("availability.blockDates")}
      subtitle={t("availability.blockDescription")}
      onClose={onClose}
    >
      <FormDateField
        form={form}
        name="firstDate"
        label={t("availability.firstDate")}
        minDate={today}
      />
      <FormDateField
        form={form}
        name="lastDate"
        label={t("availability.lastDate")}
        minDate={minLastDate}
        isOptional
      />
    </FormSheet>
  );
}

export function BlockedDatesCard({ availability, saveChanges }: AvailabilityEditor): ReactNode {
  const { t } = useTranslation();
  const formatPeriod = usePeriodFormatter();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const blockedDates = availability.blockedDates.filter((date) => date >= today);

  function renderPeriod({ firstDate, lastDate }: DatePeriod): ReactNode {
    const period = formatPeriod({ firstDate, lastDate }, "day");
    const unblockPeriod = (): void =>
      saveChanges(
        { blockedDates: blockedDates.filter((date) => date < firstDate || date > lastDate) },
        t("availability.unblocked", { period }),
      );
    return (
      <ListRow
        key={firstDate}
        icon="calendar-remove-outline"
        title={period}
        trailingControl={
          <IconButton
            requiresConnection
            icon="close"
            label={t("availability.unblock", { period })}
            onPress={unblockPeriod}
          />
        }
      />
    );
  }

  return (
    <Card isList title={t("availability.blockedDates")}>
      {groupIntoPeriods(blockedDates).map(renderPeriod)}
      <ListRow
        requiresConnection
        icon="plus"
        title={t("availability.blockDates")}
        titleColor="primary"
        subtitle={blockedDates.length === 0 ? t("availability.blockHint") : undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BlockDatesSheet
          availability={{ ...availability, blockedDates }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}
