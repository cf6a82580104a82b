import type { ReactNode } from "react";
import { CardPage } from "../../../website/components/CardPage.tsx";
import { APP_URL } from "../../../website/links.ts";
import { usePage } from "../../../website/PageContext.ts";

export function AccountReadyPage({ email }: { email: string }): ReactNode {
  const { t } = usePage();
  return (
    <CardPage
      title={t("invites.acceptedTitle")}
      description={t("invites.acceptedDescription", { email })}
    >
      <a className="button" href={APP_URL}>
        {t("invites.openApp")}
      </a>
    </CardPage>
  );
}
