import { ROUTE_TYPE_LABELS } from "@/lib/labels";
import { formatQuantity } from "@/lib/numberInput";
import type { UnitSystem } from "@/lib/units";

import { getNumberRules } from "./numberRules";
import type { RoutePreset } from "./types";

/** Omits the route type where it equals the name. */
export function describePreset(preset: RoutePreset, units: UnitSystem): string {
  const rules = getNumberRules(units);
  return [
    ROUTE_TYPE_LABELS[preset.routeType],
    `${formatQuantity(preset.slopeDeg, rules.slopeDeg)} slope`,
    `${formatQuantity(preset.ropeLengthM, rules.ropeLengthM)} rope`,
  ]
    .filter((detail) => detail !== preset.name)
    .join(" · ");
}
