import { z } from "zod";

import { convertFromMetric, convertToMetric, DEGREE_UNIT, type Unit } from "./units";

/** What a number field accepts. `min` and `max` are inclusive and metric. */
export interface NumberRule {
  min: number;
  max: number;
  unit: Unit;
  /** Decimals shown when a stored value fills the field. Defaults to 1. */
  decimalCount?: number;
  isInteger?: boolean;
}

const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;
// No field needs three decimals, so `1,200` and `1.200` are both twelve hundred.
const GROUPED_PATTERN = /^([+-]?[1-9]\d{0,2})[.,'’](\d{3}([.,]\d+)?)$/;

function parseTypedNumber(text: string, unit: Unit): number | null {
  const compactText = text.normalize("NFKC").toLowerCase().replace(/\s/g, "").replace(/[−–]/, "-");
  const numberText = compactText
    .replace(new RegExp(`${unit.symbol}$`), "")
    .replace(GROUPED_PATTERN, "$1$2")
    .replace(",", ".");
  return DECIMAL_PATTERN.test(numberText) ? Number(numberText) : null;
}

function roundToDisplayValue(metricValue: number, rule: NumberRule): number {
  return Number(convertFromMetric(metricValue, rule.unit).toFixed(rule.decimalCount ?? 1));
}

/** Returns the text that fills a field with `metricValue`. */
export function formatNumberInput(metricValue: number | null, rule: NumberRule): string {
  return metricValue === null ? "" : String(roundToDisplayValue(metricValue, rule));
}

/** Formats `metricValue` with the rule's unit symbol, as `72.5 kg` or `80°`. */
export function formatQuantity(metricValue: number, rule: NumberRule): string {
  const separator = rule.unit === DEGREE_UNIT ? "" : " ";
  return `${formatNumberInput(metricValue, rule)}${separator}${rule.unit.symbol}`.trim();
}

function formatRangeMessage(rule: NumberRule): string {
  const range = `from ${formatNumberInput(rule.min, rule)} to ${formatQuantity(rule.max, rule)}`;
  return `Enter a ${rule.isInteger ? "whole number" : "number"} ${range}`;
}

function parseMetricValue(
  text: string,
  rule: NumberRule,
  storedValue: number | null,
): number | null {
  const value = parseTypedNumber(text, rule.unit);
  if (value === null || (rule.isInteger && !Number.isInteger(value))) return null;
  // Converting an unchanged, rounded display value back would alter the stored one.
  if (storedValue !== null && value === roundToDisplayValue(storedValue, rule)) return storedValue;
  if (value < roundToDisplayValue(rule.min, rule)) return null;
  if (value > roundToDisplayValue(rule.max, rule)) return null;
  return Math.min(Math.max(convertToMetric(value, rule.unit), rule.min), rule.max);
}

/** Validates typed text and converts it to a metric number. `storedValue` filled the field. */
export function createNumberSchema(
  rule: NumberRule,
  storedValue: number | null,
): z.ZodType<number, string> {
  return z
    .string()
    .transform((text) => parseMetricValue(text, rule, storedValue))
    .pipe(z.number(formatRangeMessage(rule)));
}

/** Like `createNumberSchema`, but converts blank text to null. */
export function createOptionalNumberSchema(
  rule: NumberRule,
  storedValue: number | null,
): z.ZodType<number | null, string> {
  return z
    .string()
    .transform((text) => (text.trim() === "" ? null : text))
    .pipe(createNumberSchema(rule, storedValue).nullable());
}
