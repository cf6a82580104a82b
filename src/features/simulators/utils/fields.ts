import type { ParseKeys } from "i18next";
import { formatDecimal, parseDecimal } from "@/shared/utils";
import {
  convertToAnnualRate,
  convertToMonthlyRate,
  MONTHS_PER_YEAR,
} from "../calculations/interest";

export type Unit = "reais" | "percentPerYear" | "percentPerMonth" | "percent" | "months" | "years";

/** What the user typed, and in which unit. Only a rate's unit can change. */
export interface FieldInput {
  text: string;
  unit: Unit;
}

export interface FieldDefinition {
  labelKey: ParseKeys;
  unit: Unit;
  defaultValue: number;
  /** The slider's range in `unit`. Typing can exceed it. */
  sliderMax: number;
  sliderStep: number;
}

export type FieldError = "required" | "invalid" | "aboveHomePrice" | Unit;

interface UnitRule {
  min: number;
  max: number;
  isInteger?: boolean;
  /** Converts to what the calculations take: cents, a monthly rate, a fraction or months. */
  convertValue(value: number): number;
}

export const UNIT_RULES: Record<Unit, UnitRule> = {
  reais: { min: 0, max: 10_000_000_000, convertValue: (reais) => Math.round(reais * 100) },
  percentPerYear: {
    min: 0,
    max: 100,
    convertValue: (percent) => convertToMonthlyRate(percent / 100),
  },
  percentPerMonth: {
    min: 0,
    max: 100 * convertToMonthlyRate(1),
    convertValue: (percent) => percent / 100,
  },
  percent: { min: 0, max: 100, convertValue: (percent) => percent / 100 },
  months: { min: 1, max: 600, isInteger: true, convertValue: (months) => months },
  years: { min: 1, max: 50, isInteger: true, convertValue: (years) => years * MONTHS_PER_YEAR },
};

/** The typed number, in the field's own unit. */
export function readTypedValue({ text, unit }: FieldInput): number | null {
  return parseDecimal(text, { allowsGrouping: !unit.startsWith("percent") });
}

/** Returns the value for the calculation, or the error's name. */
export function parseField(input: FieldInput): number | FieldError {
  if (input.text.trim() === "") return "required";
  const value = readTypedValue(input);
  if (value === null) return "invalid";
  const { min, max, isInteger, convertValue } = UNIT_RULES[input.unit];
  return value < min || value > max || (isInteger && !Number.isInteger(value))
    ? input.unit
    : convertValue(value);
}

export function isRateUnit(unit: Unit): boolean {
  return unit === "percentPerYear" || unit === "percentPerMonth";
}

/** Switches between per year and per month, keeping the equivalent rate. */
export function toggleRatePeriod(input: FieldInput): FieldInput {
  const monthlyRate = parseField(input);
  const unit = input.unit === "percentPerYear" ? "percentPerMonth" : "percentPerYear";
  if (typeof monthlyRate !== "number") return { ...input, unit };
  return {
    unit,
    text:
      unit === "percentPerMonth"
        ? formatDecimal(100 * monthlyRate, 4)
        : formatDecimal(100 * convertToAnnualRate(monthlyRate)),
  };
}

export function getSliderRange(
  { sliderMax, sliderStep }: FieldDefinition,
  unit: Unit,
): { minimumValue: number; maximumValue: number; step: number } {
  const minimumValue = UNIT_RULES[unit].min;
  if (unit !== "percentPerMonth")
    return { minimumValue, maximumValue: sliderMax, step: sliderStep };
  return {
    minimumValue,
    maximumValue: Number((100 * convertToMonthlyRate(sliderMax / 100)).toFixed(1)),
    step: 0.01,
  };
}

export function defineMoneyField(
  labelKey: ParseKeys,
  defaultValue: number,
  sliderMax: number,
): FieldDefinition {
  return { labelKey, unit: "reais", defaultValue, sliderMax, sliderStep: sliderMax / 200 };
}

export function defineRateField(labelKey: ParseKeys, defaultValue: number): FieldDefinition {
  return { labelKey, unit: "percentPerYear", defaultValue, sliderMax: 30, sliderStep: 0.25 };
}

export function definePercentField(
  labelKey: ParseKeys,
  defaultValue: number,
  sliderMax: number,
): FieldDefinition {
  return { labelKey, unit: "percent", defaultValue, sliderMax, sliderStep: 0.5 };
}

export function defineTermField(defaultValue: number): FieldDefinition {
  return {
    labelKey: "simulators.term",
    unit: "months",
    defaultValue,
    sliderMax: UNIT_RULES.months.max,
    sliderStep: 1,
  };
}
