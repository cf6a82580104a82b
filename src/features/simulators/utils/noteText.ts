import type { TFunction } from "i18next";
import { formatCents, formatDecimal } from "@/shared/utils";
import { SIMULATORS, type SimulatorName } from "../definitions";
import { readTypedValue, type FieldInput } from "./fields";
import { runSimulation, type SimulatorInputs } from "./simulation";

function formatInput(input: FieldInput, t: TFunction): string {
  const value = readTypedValue(input) ?? 0;
  if (input.unit === "reais") return formatCents(value * 100);
  return `${formatDecimal(value, 4)} ${t(`simulators.units.${input.unit}`)}`.replace(" %", "%");
}

/** The note holds real amounts even while the screen hides them. */
export function createNoteText(name: SimulatorName, inputs: SimulatorInputs, t: TFunction): string {
  const simulator = SIMULATORS[name];
  const { report } = runSimulation(simulator, inputs, { t, formatMoney: formatCents });
  if (!report) throw new Error(`inputs of simulator ${name} are invalid`);
  const inputLines = Object.entries(simulator.fields).flatMap(([fieldName, { labelKey }]) => {
    const input = inputs[fieldName];
    return input ? `${t(labelKey)}: ${formatInput(input, t)}` : [];
  });
  const figureLines = [report.headline, ...report.figures].map(
    ({ label, cents }) => `${label}: ${formatCents(cents)}`,
  );
  const title = t("simulators.noteTitle", { name: t(`simulators.${name}.title`) });
  return [title, report.sentence, figureLines.join("\n"), inputLines.join("\n"), report.caveat]
    .filter(Boolean)
    .join("\n\n");
}
