export const PRESSURE_UNITS = ['hPa', 'inHg', 'mmHg'] as const;
export type PressureUnit = (typeof PRESSURE_UNITS)[number];

const UNIT_DEFINITIONS: Record<PressureUnit, { tenthsPerUnit: number; fractionDigits: number }> = {
  hPa: { tenthsPerUnit: 10, fractionDigits: 1 },
  inHg: { tenthsPerUnit: 338.6389, fractionDigits: 2 },
  mmHg: { tenthsPerUnit: 13.33224, fractionDigits: 1 },
};

/** Rounds a decimal hPa value to the integer representation. Call it once, where the value enters the system. */
export function toPressureTenths(hectopascals: number): number {
  return Math.round(hectopascals * 10);
}

export function convertPressure(tenths: number, unit: PressureUnit): number {
  return tenths / UNIT_DEFINITIONS[unit].tenthsPerUnit;
}

/** Formats a pressure or a pressure difference without its unit, as in "29.78". */
export function formatPressureValue(tenths: number, unit: PressureUnit): string {
  const { fractionDigits } = UNIT_DEFINITIONS[unit];
  // The second conversion removes the sign of a negative value that rounds to zero.
  return Number(convertPressure(tenths, unit).toFixed(fractionDigits)).toFixed(fractionDigits);
}

/** Formats a pressure or a pressure difference, as in "29.78 inHg". */
export function formatPressure(tenths: number, unit: PressureUnit): string {
  return `${formatPressureValue(tenths, unit)} ${unit}`;
}
