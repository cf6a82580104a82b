import path from "node:path";
import logins from "../../dev/logins.json";
import { i18n } from "../../src/constants/i18n";
import { APP_URL } from "../addresses";
import { expect, test as baseTest } from "../fixtures";
import {
  listCutAmounts,
  listSeriousViolations,
  listSmallTargets,
  listUnreachableTargets,
} from "./screenChecks";

export const [seededEducator, newEducator, seededClient] = logins;

const OUTPUT_DIRECTORY = path.join(__dirname, "../../screenshots");
/** Sheets and charts take this long to settle after a resize. */
const ANIMATION_DURATION_MS = 600;

/**
 * `t` translates as the app does. `captureScreen` saves the page at each of `viewports` in each of
 * `colorSchemes`, as screenshots/<project>-<scheme>-<width>/<name>.png, and checks it at the last
 * viewport.
 */
export const test = baseTest.extend({
  viewports: [
    [
      { width: 430, height: 932 },
      { width: 360, height: 780 },
    ],
    { option: true },
  ],
  colorSchemes: [["dark", "light"], { option: true }],
  t: async ({ locale }, provide) => provide(i18n.getFixedT(locale)),
  captureScreen: async ({ page, viewports, colorSchemes, fontScale }, provide, { project }) =>
    provide(async (name: string) => {
      const isApp = page.url().startsWith(APP_URL);
      // A phone's font scale does not apply to the website.
      if (!isApp && fontScale !== 1) return;
      for (const viewport of viewports) {
        await page.setViewportSize(viewport);
        await page.waitForTimeout(ANIMATION_DURATION_MS);
        for (const colorScheme of colorSchemes) {
          await page.emulateMedia({ colorScheme });
          await page.evaluate(
            () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 50))),
          );
          const variant = `${project.name}-${colorScheme}-${viewport.width}`;
          await page.screenshot({
            path: path.join(OUTPUT_DIRECTORY, variant, `${name}.png`),
            fullPage: !isApp,
          });
          if (viewport === viewports.at(-1) && fontScale === 1)
            expect.soft(await listSeriousViolations(page), `${name}, ${colorScheme}`).toEqual([]);
        }
      }
      if (!isApp) return;
      for (const listDefects of [listCutAmounts, listSmallTargets, listUnreachableTargets])
        expect.soft(await listDefects(page), name).toEqual([]);
    }),
});
