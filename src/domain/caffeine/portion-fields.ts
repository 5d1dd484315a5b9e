import { round } from 'es-toolkit/math/round';
import { z } from 'zod';

import { MAX_DOSE_MG, MAX_VOLUME_ML } from './limits';
import type { Portion } from './schema';
import {
  createNumberFieldSchema,
  createOptionalNumberFieldSchema,
  nameFieldSchema,
} from '../field-schemas';
import type { Settings } from '../settings/schema';
import { ML_PER_FL_OZ } from '../units';

type VolumeUnit = Settings['volumeUnit'];

/** A portion as typed. `volume` is in the unit chosen in Settings. */
export type PortionFields = Record<'name' | 'caffeineMg' | 'volume', string>;

const ML_PER_UNIT: Record<VolumeUnit, number> = { ml: 1, floz: ML_PER_FL_OZ };

export const caffeineFieldSchema = createNumberFieldSchema({
  min: 0,
  max: MAX_DOSE_MG,
  unit: 'mg',
});

function convertVolume(volumeMl: number | null, unit: VolumeUnit): number | null {
  return volumeMl === null ? null : round(volumeMl / ML_PER_UNIT[unit], 1);
}

export function toPortionFields(portion: Portion | null, unit: VolumeUnit): PortionFields {
  return {
    name: portion?.name ?? '',
    caffeineMg: String(portion?.caffeineMg ?? ''),
    volume: String(convertVolume(portion?.volumeMl ?? null, unit) ?? ''),
  };
}

/** An unedited volume keeps `original`'s exact value, which a round trip through fl oz would not. */
export function createPortionFieldsSchema(
  unit: VolumeUnit,
  original: Portion | null,
): z.ZodType<Portion, PortionFields> {
  const originalMl = original?.volumeMl ?? null;

  function toVolumeMl(volume: number | null): number | null {
    if (volume === convertVolume(originalMl, unit)) return originalMl;
    const volumeMl = round((volume ?? 0) * ML_PER_UNIT[unit], 1);
    return volumeMl > 0 ? volumeMl : null;
  }

  return z
    .object({
      name: nameFieldSchema,
      caffeineMg: caffeineFieldSchema,
      volume: createOptionalNumberFieldSchema({
        min: 0,
        max: Math.floor(MAX_VOLUME_ML / ML_PER_UNIT[unit]),
      }),
    })
    .transform(({ name, caffeineMg, volume }) => ({
      name,
      caffeineMg,
      volumeMl: toVolumeMl(volume),
    }));
}
