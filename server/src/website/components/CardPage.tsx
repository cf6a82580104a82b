import type { ReactNode } from "react";
import { Layout } from "./Layout.tsx";

interface CardPageProps {
  title: string;
  description?: string;
  stylesheet?: string;
  children?: ReactNode;
}

/** A page with one centred card, for a form or a message. */
export function CardPage({ title, description, stylesheet, children }: CardPageProps): ReactNode {
  return (
    <Layout title={title} stylesheet={stylesheet}>
      <section className="card narrow">
        <h1>{title}</h1>
        {description && <p className="muted">{description}</p>}
        {children}
      </section>
    </Layout>
  );
}
