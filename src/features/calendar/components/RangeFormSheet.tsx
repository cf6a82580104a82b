import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ApiError } from "@/services/api";
import { FormChoiceField, FormSheet, useSubmittableForm } from "@/shared/forms";
import { useSaveAvailability, type Availability } from "../hooks/calendarQueries";
import { copyToOpenDays, type WeeklyRange } from "../utils/weeklyRanges";
import { FormTimeField } from "./FormTimeField";

interface RangeValues {
  start: string;
  end: string;
  appliesToAllDays: boolean;
}

interface RangeFormSheetProps {
  availability: Availability;
  title: string;
  range: WeeklyRange;
  isNew: boolean;
  onClose(): void;
}

/** The server names a range by its index in the list. The form shows that error under its end time. */
function moveErrorToEndField(error: unknown): never {
  if (!(error instanceof ApiError)) throw error;
  const [code] = Object.values(error.fieldErrors);
  throw new ApiError(error.code, error.message, code && { end: code });
}

export function RangeFormSheet({
  availability,
  title,
  range,
  isNew,
  onClose,
}: RangeFormSheetProps): ReactNode {
  const { weekday } = range;
  const { t } = useTranslation();
  const { mutateAsync: saveAvailability } = useSaveAvailability();
  const otherRanges = availability.ranges.filter(
    (other) => isNew || other.weekday !== weekday || other.start !== range.start,
  );
  const form = useSubmittableForm<RangeValues>({
    defaultValues: { start: range.start, end: range.end, appliesToAllDays: false },
    async onSubmit({ start, end, appliesToAllDays }) {
      const editedRanges = [...otherRanges, { weekday, start, end }];
      const ranges = appliesToAllDays ? copyToOpenDays(editedRanges, weekday) : editedRanges;
      await saveAvailability({ ...availability, ranges }).catch(moveErrorToEndField);
      onClose();
    },
  });
  const deletion = {
    title: t("common.deleteQuestion", { name: `${range.start}–${range.end}` }),
    message: t("availability.deleteRangeMessage"),
    confirmLabel: t("availability.deleteRange"),
    onConfirm: () => saveAvailability({ ...availability, ranges: otherRanges }),
  };
  return (
    <FormSheet form={form} title={title} deletion={isNew ? undefined : deletion} onClose={onClose}>
      <FormTimeField form={form} name="start" label={t("availability.start")} />
      <FormTimeField form={form} name="end" label={t("availability.end")} />
      <FormChoiceField
        isSegmented
        form={form}
        name="appliesToAllDays"
        label={t("availability.applyTo")}
        options={[
          { value: false, label: t("availability.thisDay") },
          { value: true, label: t("availability.allOpenDays") },
        ]}
      />
    </FormSheet>
  );
}
