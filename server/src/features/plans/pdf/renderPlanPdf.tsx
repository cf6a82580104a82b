import { createRequire } from "node:module";
import { Font, renderToBuffer } from "@react-pdf/renderer";
import type { Language } from "../../../locales/languages.ts";
import { PdfLanguage } from "./PdfLanguage.ts";
import { PlanDocument, type PlanDocumentProps } from "./PlanDocument.tsx";
import { FONT_FAMILY } from "./theme.ts";

/** Only a word that could overflow its line, such as a link, is split. */
const WORD_PART_PATTERN = /.{1,30}/gsu;
/** The font covers Latin text only, and the fallback font prints anything else as unrelated letters. */
const UNSUPPORTED_CHARACTER_PATTERN = /[^\n -~\u00a0-\u017f–—‘’“”•…€™−]/gu;

function resolveFont(weightName: string): string {
  return createRequire(import.meta.url).resolve(
    `@expo-google-fonts/google-sans-flex/${weightName}/GoogleSansFlex_${weightName}.ttf`,
  );
}

Font.register({
  family: FONT_FAMILY,
  fonts: [
    { src: resolveFont("400Regular"), fontWeight: 400 },
    { src: resolveFont("500Medium"), fontWeight: 500 },
  ],
});
Font.registerHyphenationCallback((word) => word.match(WORD_PART_PATTERN) ?? [word]);

/** Applies to every string in `props`. */
function removeUnsupportedCharacters(props: PlanDocumentProps): PlanDocumentProps {
  return JSON.parse(JSON.stringify(props), (_key, value: unknown) =>
    typeof value === "string"
      ? value.normalize().replaceAll("\t", " ").replace(UNSUPPORTED_CHARACTER_PATTERN, "")
      : value,
  );
}

export function renderPlanPdf(language: Language, props: PlanDocumentProps): Promise<Buffer> {
  return renderToBuffer(
    <PdfLanguage value={language}>
      <PlanDocument {...removeUnsupportedCharacters(props)} />
    </PdfLanguage>,
  );
}
