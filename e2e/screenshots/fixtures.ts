import path from "node:path";
import { AxeBuilder } from "@axe-core/playwright";
import logins from "../../dev/logins.json";
import { i18n } from "../../src/constants/i18n";
import { APP_URL } from "../addresses";
import { expect, test as baseTest } from "../fixtures";

export const [seededEducator, newEducator, seededClient] = logins;

const OUTPUT_DIRECTORY = path.join(__dirname, "../../screenshots");
const VIEWPORTS = [
  { width: 430, height: 932 },
  { width: 360, height: 780 },
];
/** Sheets and charts take this long to settle after a resize. */
const ANIMATION_DURATION_MS = 600;

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 300)}`));
}

/**
 * `t` translates as the app does. `captureScreen` saves the page at both widths in both colour
 * schemes, as screenshots/<language>-<scheme>-<width>/<name>.png, and checks it with axe.
 */
export const test = baseTest.extend({
  t: async ({ locale }, provide) => provide(i18n.getFixedT(locale)),
  captureScreen: async ({ page, locale }, provide) =>
    provide(async (name: string) => {
      for (const viewport of VIEWPORTS) {
        await page.setViewportSize(viewport);
        await page.waitForTimeout(ANIMATION_DURATION_MS);
        for (const colorScheme of ["dark", "light"] as const) {
          await page.emulateMedia({ colorScheme });
          await page.evaluate(
            () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 50))),
          );
          await page.screenshot({
            path: path.join(
              OUTPUT_DIRECTORY,
              `${locale}-${colorScheme}-${viewport.width}`,
              `${name}.png`,
            ),
            fullPage: !page.url().startsWith(APP_URL),
          });
          if (viewport === VIEWPORTS.at(-1))
            expect.soft(await listSeriousViolations(page), `${name}, ${colorScheme}`).toEqual([]);
        }
      }
    }),
});
