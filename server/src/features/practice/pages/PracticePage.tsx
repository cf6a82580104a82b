import type { ReactNode } from "react";
import { Layout } from "../../../website/components/Layout.tsx";
import { usePage } from "../../../website/PageContext.ts";
import type { Practice } from "../service.ts";

interface PracticePageProps {
  practice: Practice;
  title: string;
  description?: string;
  children?: ReactNode;
}

/** A public page: one card under the educator's name. */
export function PracticePage({
  practice: { educatorName },
  title,
  description,
  children,
}: PracticePageProps): ReactNode {
  const { t } = usePage();
  const [initial] = educatorName;
  return (
    <Layout title={`${title} · ${educatorName}`} stylesheet="practice.css">
      <section className="card narrow practice">
        <div className="educator">
          <span className="avatar" aria-hidden>
            {initial}
          </span>
          <p>
            <strong>{educatorName}</strong>
            <small className="muted">{t("leads.educatorRole")}</small>
          </p>
        </div>
        <h1>{title}</h1>
        {description && <p className="muted introduction">{description}</p>}
        {children}
      </section>
    </Layout>
  );
}
