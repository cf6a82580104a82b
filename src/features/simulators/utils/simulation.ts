import type { TFunction } from "i18next";
import type { AccentName } from "@/constants/theme";
import type { IconName } from "@/shared/design";
import { formatDecimal } from "@/shared/utils";
import type { Loan } from "../calculations/financing";
import { parseField, type FieldDefinition, type FieldError, type FieldInput } from "./fields";

interface Figure {
  label: string;
  cents: number;
}

export interface Report {
  headline: Figure;
  /** One plain sentence that says what the result means. */
  sentence: string;
  figures: Figure[];
  /** The main line and its comparison. Values are cents, from `firstMonth` on. */
  lines: [Line, Line];
  firstMonth?: number;
  caveat?: string;
  /** Offers this loan's amortization tables. */
  loan?: Loan;
}

interface Line {
  label: string;
  values: number[];
}

export interface Wording {
  t: TFunction;
  formatMoney(cents: number): string;
}

export interface Simulator<FieldName extends string = string> {
  icon: IconName;
  accent: AccentName;
  fields: Record<FieldName, FieldDefinition>;
  /** Checks the rules that involve more than one field. */
  findConflicts?(values: Record<FieldName, number>): Partial<Record<FieldName, FieldError>>;
  createReport(values: Record<FieldName, number>, wording: Wording): Report;
}

export type SimulatorInputs = Record<string, FieldInput>;

export interface Simulation {
  errors: Partial<Record<string, FieldError>>;
  /** Null when a field has an error, or when a result is too large to hold in cents. */
  report: Report | null;
}

export function createDefaultInputs({ fields }: Simulator): SimulatorInputs {
  return Object.fromEntries(
    Object.entries(fields).map(([name, { unit, defaultValue }]) => [
      name,
      { unit, text: formatDecimal(defaultValue) },
    ]),
  );
}

function hasSafeAmounts({ headline, figures, lines }: Report): boolean {
  return (
    [headline, ...figures].every(({ cents }) => Number.isSafeInteger(cents)) &&
    lines.every(({ values }) => values.every(Number.isSafeInteger))
  );
}

export function runSimulation(
  simulator: Simulator,
  inputs: SimulatorInputs,
  wording: Wording,
): Simulation {
  const values: Record<string, number> = {};
  const fieldErrors: Simulation["errors"] = {};
  for (const [name, input] of Object.entries(inputs)) {
    const result = parseField(input);
    if (typeof result === "number") values[name] = result;
    else fieldErrors[name] = result;
  }
  const errors =
    Object.keys(fieldErrors).length > 0 ? fieldErrors : (simulator.findConflicts?.(values) ?? {});
  if (Object.keys(errors).length > 0) return { errors, report: null };
  const report = simulator.createReport(values, wording);
  return { errors, report: hasSafeAmounts(report) ? report : null };
}
