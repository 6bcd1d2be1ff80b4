import {
  convertFromMetric,
  convertLength,
  LENGTH_UNITS,
  SPEED_UNITS,
  type UnitSystem,
} from "./units";

/** Shown for a figure that is undefined. */
export const MISSING_VALUE = "—";

// Constructing an Intl.NumberFormat is slow on Hermes, so each one is created once.
const numberFormats = new Map<number, Intl.NumberFormat>();

function getNumberFormat(decimalCount: number): Intl.NumberFormat {
  const numberFormat =
    numberFormats.get(decimalCount) ??
    new Intl.NumberFormat("en-US", {
      minimumFractionDigits: decimalCount,
      maximumFractionDigits: decimalCount,
    });
  numberFormats.set(decimalCount, numberFormat);
  return numberFormat;
}

/** Formats as `1,252` or `−6.2`. A value that rounds to zero has no sign. */
export function formatNumber(value: number | null, decimalCount = 0): string {
  if (value === null) return MISSING_VALUE;
  const digits = getNumberFormat(decimalCount).format(Math.abs(value));
  return value < 0 && /[1-9]/.test(digits) ? `−${digits}` : digits;
}

/** Formats a length without its unit symbol, as `34.6`. */
export function formatLengthValue(
  lengthM: number | null,
  units: UnitSystem,
  decimalCount = 0,
): string {
  return formatNumber(lengthM === null ? null : convertLength(lengthM, units), decimalCount);
}

/** Formats as `34.6 m`. */
export function formatLength(lengthM: number | null, units: UnitSystem, decimalCount = 0): string {
  if (lengthM === null) return MISSING_VALUE;
  return `${formatLengthValue(lengthM, units, decimalCount)} ${LENGTH_UNITS[units].symbol}`;
}

/** Formats as `+44.5 m` or `−28.0 m`. */
export function formatHeightChange(changeM: number, units: UnitSystem): string {
  const length = formatLength(changeM, units, 1);
  return changeM > 0 && /[1-9]/.test(length) ? `+${length}` : length;
}

/** Formats a speed in m/min or ft/min without its unit symbol, as `2.1`. */
export function formatSpeedValue(speedMps: number | null, units: UnitSystem): string {
  return formatNumber(
    speedMps === null ? null : convertFromMetric(speedMps, SPEED_UNITS[units]),
    1,
  );
}

/** Formats as `1 pitch` or `6 pitches`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
