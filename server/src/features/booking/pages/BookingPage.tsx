import type { ReactNode } from "react";
import { APP_URL } from "../../../website/links.ts";
import { usePage } from "../../../website/PageContext.ts";
import { ContactFields } from "../../practice/pages/ContactFields.tsx";
import { PracticePage } from "../../practice/pages/PracticePage.tsx";
import { SlotChoiceForm, type SlotChoiceProps } from "./SlotChoiceForm.tsx";

interface BookingPageProps extends SlotChoiceProps {
  /** Makes a form that is sent twice book one meeting. */
  idempotencyKey: string;
}

export function BookingPage({ idempotencyKey, ...choice }: BookingPageProps): ReactNode {
  const { t } = usePage();
  const { practice } = choice;
  return (
    <PracticePage
      practice={practice}
      title={t("booking.title")}
      description={t("booking.description", { minutes: practice.slotMinutes })}
    >
      <SlotChoiceForm {...choice} submitLabel={t("booking.submit")}>
        <input type="hidden" name="idempotencyKey" value={idempotencyKey} />
        <h2>{t("booking.yourDetails")}</h2>
        <ContactFields educatorName={practice.educatorName} />
      </SlotChoiceForm>
      <a className="button text" href={`${APP_URL}book/${practice.slug}`}>
        {t("booking.openApp")}
      </a>
    </PracticePage>
  );
}
