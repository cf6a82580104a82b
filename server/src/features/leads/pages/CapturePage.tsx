import type { ReactNode } from "react";
import { Form } from "../../../website/components/Form.tsx";
import { usePage } from "../../../website/PageContext.ts";
import type { FormState } from "../../../website/submitForm.ts";
import { ContactFields } from "../../practice/pages/ContactFields.tsx";
import { PracticePage } from "../../practice/pages/PracticePage.tsx";
import { getBookingPath, type Practice } from "../../practice/service.ts";

interface CapturePageProps {
  practice: Practice;
  state?: FormState;
}

export function CapturePage({ practice, state }: CapturePageProps): ReactNode {
  const { t } = usePage();
  return (
    <PracticePage
      practice={practice}
      title={practice.headline || t("leads.defaultHeadline")}
      description={practice.introduction || t("leads.defaultIntroduction")}
    >
      <Form state={state} submitLabel={t("leads.submit")}>
        <ContactFields educatorName={practice.educatorName} />
      </Form>
    </PracticePage>
  );
}

export function CaptureSentPage({ practice }: CapturePageProps): ReactNode {
  const { t } = usePage();
  return (
    <PracticePage
      practice={practice}
      title={t("leads.sentTitle")}
      description={t("leads.sentDescription", { educatorName: practice.educatorName })}
    >
      {practice.ranges.length > 0 && (
        <a className="button" href={getBookingPath(practice)}>
          {t("leads.bookNow")}
        </a>
      )}
    </PracticePage>
  );
}
