import type { ReactNode } from "react";
import { Form } from "../../../website/components/Form.tsx";
import { usePage } from "../../../website/PageContext.ts";
import type { FormState } from "../../../website/submitForm.ts";
import type { Practice } from "../../practice/service.ts";
import type { BookingDay } from "../slots.ts";
import { SlotPicker } from "./SlotPicker.tsx";

export interface SlotChoiceProps {
  practice: Practice;
  /** Null when the linked calendar cannot be read. */
  days: BookingDay[] | null;
  state?: FormState;
}

interface SlotChoiceFormProps extends SlotChoiceProps {
  submitLabel: string;
  children?: ReactNode;
}

function Warning({ children }: { children: string }): ReactNode {
  return (
    <p className="notice warning" role="alert">
      {children}
    </p>
  );
}

/** A form that starts with the slot picker, or the reason why there is no slot to pick. */
export function SlotChoiceForm({
  practice,
  days,
  state,
  submitLabel,
  children,
}: SlotChoiceFormProps): ReactNode {
  const { t } = usePage();
  if (days?.some((day) => day.slots.length > 0)) {
    const errorCode = state?.fieldErrors?.start;
    return (
      <Form state={state} submitLabel={submitLabel}>
        {errorCode && (
          <Warning>
            {errorCode === "required"
              ? t("booking.chooseTime")
              : t(`website.fieldErrors.${errorCode}`)}
          </Warning>
        )}
        {state && !errorCode && <Warning>{t("booking.checkDetails")}</Warning>}
        <SlotPicker days={days} timeZone={practice.timeZone} values={state?.values} />
        {children}
      </Form>
    );
  }
  return (
    <>
      <Warning>
        {days ? t("booking.noSlots") : t("website.fieldErrors.calendar_unavailable")}
      </Warning>
      {state && (
        <Form state={state} submitLabel={t("booking.retry")}>
          <input type="hidden" name="start" value={String(state.values.start ?? "")} />
          {children}
        </Form>
      )}
      <a className="button tonal" href={`/contact/${practice.slug}`}>
        {t("booking.leaveContact")}
      </a>
    </>
  );
}
