import type { ReactNode } from "react";
import { usePage } from "../PageContext.ts";

interface LayoutProps {
  title: string;
  /** File name, in `public/`, of a stylesheet that only this page needs. */
  stylesheet?: string;
  children: ReactNode;
}

export function Layout({ title, stylesheet, children }: LayoutProps): ReactNode {
  const { t, language, searchParams } = usePage();
  const otherLanguage = language === "en" ? "pt-BR" : "en";
  const otherLanguageQuery = new URLSearchParams({
    ...Object.fromEntries(searchParams),
    language: otherLanguage,
  });
  return (
    <html lang={language}>
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{`${title} · Prumo`}</title>
        <link rel="icon" href="/assets/logo.svg" />
        <link rel="stylesheet" href="/assets/site.css" />
        {stylesheet && <link rel="stylesheet" href={`/assets/${stylesheet}`} />}
      </head>
      <body>
        <header className="site-header">
          <a className="brand" href="/">
            <img src="/assets/logo.svg" alt="" width={36} height={36} loading="lazy" />
            Prumo
          </a>
          <nav aria-label={t("website.menu")}>
            <a href={`?${otherLanguageQuery}`} lang={otherLanguage}>
              {t("website.otherLanguage")}
            </a>
            <a href="/account">{t("website.account")}</a>
          </nav>
        </header>
        <main>{children}</main>
        <footer className="site-footer">
          <span>{t("website.tagline")}</span>
          <a href="/privacy">{t("website.privacy")}</a>
        </footer>
      </body>
    </html>
  );
}
