import type { ReactNode } from "react";
import { SelectField } from "../../../website/components/Form.tsx";
import { usePage } from "../../../website/PageContext.ts";

const BRAZILIAN_TIME_ZONES = [
  "America/Sao_Paulo",
  "America/Manaus",
  "America/Cuiaba",
  "America/Rio_Branco",
  "America/Noronha",
] as const;

const OTHER_OPTIONS = Intl.supportedValuesOf("timeZone")
  .filter((timeZone) => !BRAZILIAN_TIME_ZONES.some((brazilianZone) => brazilianZone === timeZone))
  .map((timeZone) => ({ value: timeZone, label: timeZone.replaceAll("_", " ") }));

export function TimeZoneField(): ReactNode {
  const { t } = usePage();
  const brazilianOptions = BRAZILIAN_TIME_ZONES.map((value) => ({
    value,
    label: t(`profile.timeZones.${value}`),
  }));
  return (
    <SelectField
      name="timeZone"
      label={t("profile.timeZone")}
      hint={t("profile.timeZoneHint")}
      options={[...brazilianOptions, ...OTHER_OPTIONS]}
    />
  );
}
