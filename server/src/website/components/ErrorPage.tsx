import type { ReactNode } from "react";
import type { ErrorCode } from "../../http/errors.ts";
import { usePage } from "../PageContext.ts";
import { CardPage } from "./CardPage.tsx";

const EXPLAINED_CODES = [
  "not_found",
  "link_expired",
  "forbidden",
  "rate_limited",
  "file_too_large",
  "request_too_large",
] as const;

export function ErrorPage({ code }: { code: ErrorCode }): ReactNode {
  const { t } = usePage();
  const key = EXPLAINED_CODES.find((candidate) => candidate === code) ?? "internal_error";
  return (
    <CardPage
      title={t(`website.errors.${key}.title`)}
      description={t(`website.errors.${key}.description`)}
    >
      <a className="button tonal" href="/">
        {t("website.backToHome")}
      </a>
      {key === "link_expired" && (
        <a className="button text" href="/password-reset">
          {t("website.resetPassword")}
        </a>
      )}
    </CardPage>
  );
}
