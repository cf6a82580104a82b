import type { ReactNode } from "react";
import { formatCents } from "../../../utils/money.ts";
import { CardPage } from "../../../website/components/CardPage.tsx";
import { Form } from "../../../website/components/Form.tsx";
import { usePage } from "../../../website/PageContext.ts";
import type { Charge } from "../schemas.ts";

interface PaymentPageProps {
  charge: Charge;
  educatorName: string;
  /** A data URL of `charge.pixCode`. */
  qrCodeUrl: string | null;
  hasBankFailed: boolean;
}

function PaymentStep({ charge, qrCodeUrl }: PaymentPageProps): ReactNode {
  const { t } = usePage();
  if (charge.status !== "pending") {
    const isSuccess = charge.status === "paid" || charge.status === "active_subscription";
    return (
      <p className={isSuccess ? "notice" : "notice warning"}>
        {t(`billing.page.statuses.${charge.status}`)}
      </p>
    );
  }
  if (!qrCodeUrl) {
    return charge.method === "link" ? (
      <Form submitLabel={t("billing.page.payWithPix")} />
    ) : (
      <p className="notice warning">{t("billing.page.statuses.cancelled")}</p>
    );
  }
  return (
    <>
      <img
        className="qr-code"
        src={qrCodeUrl}
        alt={t("billing.page.qrCode")}
        width={240}
        height={240}
        loading="lazy"
      />
      <p className="muted">
        {t(charge.interval ? "billing.page.authorizeInstructions" : "billing.page.payInstructions")}
      </p>
      <code className="pix-code">{charge.pixCode}</code>
      <a className="button tonal" href={charge.paymentUrl}>
        {t("billing.page.checkStatus")}
      </a>
    </>
  );
}

/** Anyone with the link can open it, so it never names the client. */
export function PaymentPage(props: PaymentPageProps): ReactNode {
  const { charge, educatorName, hasBankFailed } = props;
  const { t } = usePage();
  return (
    <CardPage
      title={charge.description}
      description={t("billing.page.payee", { educatorName })}
      stylesheet="payment.css"
    >
      <p className="amount">
        {formatCents(charge.amountCents)}{" "}
        {charge.interval && (
          <small className="muted">{t(`billing.page.intervals.${charge.interval}`)}</small>
        )}
      </p>
      {hasBankFailed && (
        <p className="notice warning" role="alert">
          {t("billing.page.bankFailed")}
        </p>
      )}
      <PaymentStep {...props} />
    </CardPage>
  );
}
