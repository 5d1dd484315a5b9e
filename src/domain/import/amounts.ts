import { round } from 'es-toolkit/math/round';

import { ImportError, quoteValue } from './import-error';
import type { NumberParser } from './number-cell';
import { MAX_DOSE_MG, MAX_VOLUME_ML } from '../caffeine/limits';
import { parseDecimal } from '../number-text';
import { ML_PER_FL_OZ } from '../units';

const ML_PER_UNIT = { ml: 1, cl: 10, dl: 100, l: 1000, floz: ML_PER_FL_OZ };

export type VolumeUnit = keyof typeof ML_PER_UNIT;

const UNIT_PATTERNS: [VolumeUnit, RegExp][] = [
  ['ml', /\b(ml|millilit(re|er)s?)\b/i],
  ['cl', /\bcl\b/i],
  ['dl', /\bdl\b/i],
  ['l', /\b(l|lit(re|er)s?)\b/i],
  ['floz', /\b((fl_?)?oz|ounces?)\b/i],
];

export function assertDoseInRange(caffeineMg: number): void {
  if (caffeineMg < 0) throw new ImportError(`${caffeineMg} mg is below zero.`);
  if (caffeineMg > MAX_DOSE_MG) {
    throw new ImportError(`${caffeineMg} mg is over the ${MAX_DOSE_MG} mg limit for one drink.`);
  }
}

/** Throws an `ImportError` if `text` is blank, not a number of mg, or out of range. */
export function parseCaffeineMg(text: string, parseNumber: NumberParser): number {
  if (!text) throw new ImportError('The amount of caffeine is missing.');
  const caffeineMg = parseNumber(text.replace(/mg$/i, ''));
  if (caffeineMg === null) {
    throw new ImportError(`${quoteValue(text)} isn’t an amount of caffeine in mg.`);
  }
  assertDoseInRange(caffeineMg);
  return caffeineMg;
}

export function findVolumeUnit(text: string): VolumeUnit | null {
  return UNIT_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}

/** Splits "12 fl oz" into "12" and "fl oz". */
export function splitQuantity(text: string): { numberText: string; unitText: string } {
  const unitText = text.replace(/^[\d.,\s'’]*(e[+-]?\d+)?/i, '');
  return { numberText: text.slice(0, text.length - unitText.length), unitText };
}

/** Returns `null` unless the volume is positive and at most `MAX_VOLUME_ML`. */
export function parseVolumeMl(
  numberText: string,
  unit: VolumeUnit,
  parseNumber: NumberParser,
): number | null {
  // Only millilitres reach the thousands: "1.250" litres has a decimal point.
  const decimal = unit === 'ml' ? null : parseDecimal(numberText);
  const value = decimal ?? parseNumber(numberText);
  if (value === null) return null;
  const volumeMl = unit === 'ml' ? value : round(value * ML_PER_UNIT[unit], 1);
  return volumeMl > 0 && volumeMl <= MAX_VOLUME_ML ? volumeMl : null;
}
