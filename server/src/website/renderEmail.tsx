import type { CSSProperties, ReactNode } from "react";
import { renderToStaticMarkup } from "react-dom/server";
import type { Config } from "../config.ts";
import type { Language } from "../locales/languages.ts";
import type { Email } from "../providers/mailer/Mailer.ts";

interface EmailLink {
  label: string;
  url: string;
}

export interface EmailContent {
  to: string;
  language: Language;
  subject: string;
  paragraphs: string[];
  /** The first is shown as a button. */
  links?: EmailLink[];
  footnote?: string;
}

// E-mail clients ignore stylesheets, so every style is inline.
const styles = {
  body: {
    margin: 0,
    padding: 24,
    background: "#edf2f1",
    color: "#181c1c",
    font: "16px/24px 'Google Sans Flex', Roboto, Helvetica, Arial, sans-serif",
  },
  card: { maxWidth: 480, margin: "0 auto", padding: 32, borderRadius: 16, background: "#ffffff" },
  logo: { verticalAlign: "middle", marginRight: 10 },
  title: { margin: "24px 0 16px", fontSize: 24, lineHeight: "32px", fontWeight: 400 },
  button: {
    display: "inline-block",
    padding: "12px 24px",
    borderRadius: 24,
    background: "#00696b",
    color: "#ffffff",
    textDecoration: "none",
  },
  link: { color: "#00696b" },
  footnote: { margin: "24px 0 0", color: "#495555", fontSize: 14, lineHeight: "20px" },
} satisfies Record<string, CSSProperties>;

function EmailBody({
  language,
  subject,
  paragraphs,
  links = [],
  footnote,
  logoUrl,
}: EmailContent & { logoUrl: string }): ReactNode {
  return (
    <html lang={language}>
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{subject}</title>
      </head>
      <body style={styles.body}>
        <div style={styles.card}>
          <img src={logoUrl} alt="" width={36} height={36} loading="lazy" style={styles.logo} />
          <strong>Prumo</strong>
          <h1 style={styles.title}>{subject}</h1>
          {paragraphs.map((paragraph) => (
            <p key={paragraph}>{paragraph}</p>
          ))}
          {links.map(({ label, url }, index) => (
            <p key={url}>
              <a href={url} style={index === 0 ? styles.button : styles.link}>
                {label}
              </a>
            </p>
          ))}
          {footnote && <p style={styles.footnote}>{footnote}</p>}
        </div>
      </body>
    </html>
  );
}

export function renderEmail({ publicUrl }: Config, content: EmailContent): Email {
  const { to, subject, paragraphs, links = [], footnote } = content;
  const textBlocks = [
    ...paragraphs,
    ...links.map(({ label, url }) => `${label}: ${url}`),
    footnote,
    "Prumo",
  ];
  return {
    to,
    subject,
    text: textBlocks.filter(Boolean).join("\n\n"),
    html: `<!doctype html>${renderToStaticMarkup(<EmailBody {...content} logoUrl={`${publicUrl}/assets/logo.png`} />)}`,
  };
}
