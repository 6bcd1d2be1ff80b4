/** Never returns -0, which JSON and SQLite would read back as 0. */
export function roundToDecimals(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  return Math.round(value * scale) / scale + 0;
}

export function roundToCentimetres(lengthM: number): number {
  return roundToDecimals(lengthM, 2);
}
