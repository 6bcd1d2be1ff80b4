import { INPUT_RANGES } from "@/features/tracking/limits";
import type { NumberRule } from "@/lib/numberInput";
import { COUNT_UNIT, DEGREE_UNIT, LENGTH_UNITS, MASS_UNITS, type UnitSystem } from "@/lib/units";

type NumberFieldName =
  "slopeDeg" | "ropeLengthM" | "plannedHeightM" | "plannedPitches" | "bodyKg" | "ropeWarnMarginM";

/** Returns the rules of the number fields that several forms share. */
export function getNumberRules(units: UnitSystem): Record<NumberFieldName, NumberRule> {
  return {
    slopeDeg: { ...INPUT_RANGES.slopeDeg, unit: DEGREE_UNIT },
    ropeLengthM: { ...INPUT_RANGES.ropeLengthM, unit: LENGTH_UNITS[units] },
    plannedHeightM: { ...INPUT_RANGES.plannedHeightM, unit: LENGTH_UNITS[units], decimalCount: 0 },
    plannedPitches: { ...INPUT_RANGES.plannedPitches, unit: COUNT_UNIT, isInteger: true },
    bodyKg: { ...INPUT_RANGES.bodyKg, unit: MASS_UNITS[units] },
    ropeWarnMarginM: { ...INPUT_RANGES.ropeWarnMarginM, unit: LENGTH_UNITS[units] },
  };
}
