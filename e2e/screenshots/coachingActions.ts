import { signIn, tapButton, tapTab } from "../appActions";
import { seededEducator } from "./fixtures";

/** `section` names the locale file that holds the tab's title. */
export async function openSection(page, t, clientName, section, educator = seededEducator) {
  await signIn(page, educator);
  await tapTab(page, t("clients.title"));
  await tapButton(page, clientName);
  await tapTab(page, t(`${section}.title`));
}

export function scrollToHeading(page, name: string) {
  return page
    .getByRole("heading", { name, exact: true })
    .evaluate((element) => element.scrollIntoView());
}

/** Replaces `fields` in the server's responses, to show a state that the seed lacks. */
export function overrideResponse(page, urlPattern: string, fields: object) {
  return page.route(urlPattern, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
  });
}
