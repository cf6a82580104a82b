import { fillField, signIn, tapButton, tapElement, tapTab } from "../appActions";
import { seededEducator, test } from "./fixtures";

function openSimulator(page, t, name) {
  return tapButton(page, new RegExp(t(`simulators.${name}.description`)));
}

test("simulators", async ({ page, t, captureScreen }) => {
  await signIn(page, seededEducator);
  await tapTab(page, t("settings.more"));
  for (const name of ["investment", "retirement", "rentOrBuy", "consortium"]) {
    await openSimulator(page, t, name);
    await captureScreen(`simulator-${name}`);
    await tapButton(page, t("common.back"));
  }
  await openSimulator(page, t, "financing");
  await captureScreen("simulator-financing");
  await tapButton(page, t("simulators.saveToClient"));
  await captureScreen("simulator-save");
  await tapButton(page, t("common.close"));
  await tapButton(page, t("simulators.tables.open"));
  await captureScreen("simulator-tables");
  await tapElement(page, "radio", t("simulators.tables.balanceCents"));
  await captureScreen("simulator-tables-balance");
  await tapButton(page, t("common.back"));
  await fillField(page, t("simulators.financing.principal"), "12345678,90");
  await captureScreen("simulator-large-amounts");
  await fillField(page, t("simulators.term"), "700");
  await captureScreen("simulator-error");
});
