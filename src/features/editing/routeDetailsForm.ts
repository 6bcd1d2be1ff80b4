import { z } from "zod";

import { nameSchema } from "@/features/settings/nameSchema";
import { getNumberRules } from "@/features/settings/numberRules";
import { RAPPEL_RIGGINGS, ROUTE_TYPES, type RouteSetup } from "@/features/tracking/types";
import {
  createNumberSchema,
  createOptionalNumberSchema,
  formatNumberInput,
} from "@/lib/numberInput";
import type { UnitSystem } from "@/lib/units";

type RouteDetails = Omit<RouteSetup, "slopeDeg">;
type NumberFieldName = "ropeLengthM" | "plannedPitches" | "plannedHeightM";
type RouteDetailsInput = Omit<RouteDetails, NumberFieldName> & Record<NumberFieldName, string>;

export function createRouteDetailsSchema(
  stored: RouteDetails,
  units: UnitSystem,
): z.ZodType<RouteDetails, RouteDetailsInput> {
  const rules = getNumberRules(units);
  return z.object({
    name: nameSchema,
    routeType: z.enum(ROUTE_TYPES),
    rappelRigging: z.enum(RAPPEL_RIGGINGS),
    ropeLengthM: createNumberSchema(rules.ropeLengthM, stored.ropeLengthM),
    plannedPitches: createOptionalNumberSchema(rules.plannedPitches, stored.plannedPitches),
    plannedHeightM: createOptionalNumberSchema(rules.plannedHeightM, stored.plannedHeightM),
  });
}

export function formatRouteDetails(stored: RouteDetails, units: UnitSystem): RouteDetailsInput {
  const rules = getNumberRules(units);
  return {
    name: stored.name,
    routeType: stored.routeType,
    rappelRigging: stored.rappelRigging,
    ropeLengthM: formatNumberInput(stored.ropeLengthM, rules.ropeLengthM),
    plannedPitches: formatNumberInput(stored.plannedPitches, rules.plannedPitches),
    plannedHeightM: formatNumberInput(stored.plannedHeightM, rules.plannedHeightM),
  };
}
