import type { ReactNode } from "react";
import { Layout } from "../../../website/components/Layout.tsx";
import { usePage } from "../../../website/PageContext.ts";
import { AppIllustration } from "./AppIllustration.tsx";

const FEATURES = ["statements", "plan", "dashboard", "calendar", "billing", "simulators"] as const;

export function LandingPage(): ReactNode {
  const { t } = usePage();
  return (
    <Layout title={t("landing.title")} stylesheet="landing.css">
      <section className="hero">
        <div className="hero-text">
          <h1>{t("landing.headline")}</h1>
          <p className="muted">{t("landing.introduction")}</p>
          <a className="button" href="/sign-up">
            {t("landing.signUp")}
          </a>
          <small className="muted">{t("passwordLinks.clientNote")}</small>
        </div>
        <AppIllustration />
      </section>
      <div className="features">
        {FEATURES.map((feature) => (
          <section key={feature} className="card">
            <img src={`/assets/features/${feature}.svg`} alt="" width={48} height={48} />
            <h2>{t(`landing.features.${feature}.title`)}</h2>
            <p className="muted">{t(`landing.features.${feature}.text`)}</p>
          </section>
        ))}
      </div>
    </Layout>
  );
}
