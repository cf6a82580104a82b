import { Fragment, type ReactNode } from "react";
import { Layout } from "../../../website/components/Layout.tsx";
import { usePage } from "../../../website/PageContext.ts";

const TOPICS = ["data", "access", "services", "retention", "phone", "cookies", "rights"] as const;

export function PrivacyPage(): ReactNode {
  const { t } = usePage();
  return (
    <Layout title={t("website.privacy")} stylesheet="landing.css">
      <article className="card article">
        <h1>{t("website.privacy")}</h1>
        {TOPICS.map((topic) => (
          <Fragment key={topic}>
            <h2>{t(`landing.privacy.${topic}.title`)}</h2>
            <p className="muted">{t(`landing.privacy.${topic}.text`)}</p>
          </Fragment>
        ))}
      </article>
    </Layout>
  );
}
