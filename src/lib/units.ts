export const UNIT_SYSTEMS = ["metric", "imperial"] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

/** A display unit. Storage is always metric. */
export interface Unit {
  symbol: string;
  /** Size of one of this unit in the metric storage unit. */
  metricSize: number;
}

export const LENGTH_UNITS: Record<UnitSystem, Unit> = {
  metric: { symbol: "m", metricSize: 1 },
  imperial: { symbol: "ft", metricSize: 0.3048 },
};

export const MASS_UNITS: Record<UnitSystem, Unit> = {
  metric: { symbol: "kg", metricSize: 1 },
  imperial: { symbol: "lb", metricSize: 0.45359237 },
};

/** Speeds are stored in metres per second. */
export const SPEED_UNITS: Record<UnitSystem, Unit> = {
  metric: { symbol: "m/min", metricSize: 1 / 60 },
  imperial: { symbol: "ft/min", metricSize: LENGTH_UNITS.imperial.metricSize / 60 },
};

export const DEGREE_UNIT: Unit = { symbol: "°", metricSize: 1 };
export const COUNT_UNIT: Unit = { symbol: "", metricSize: 1 };

export function convertFromMetric(metricValue: number, unit: Unit): number {
  return metricValue / unit.metricSize;
}

export function convertToMetric(displayValue: number, unit: Unit): number {
  return displayValue * unit.metricSize;
}

/** Rounds to centimetres first, so that both unit systems describe the same length. */
export function convertLength(lengthM: number, units: UnitSystem): number {
  return convertFromMetric(Math.round(lengthM * 100) / 100, LENGTH_UNITS[units]);
}
