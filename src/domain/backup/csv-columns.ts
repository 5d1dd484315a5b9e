import { format } from 'date-fns/format';
import { formatISO9075 } from 'date-fns/formatISO9075';
import { round } from 'es-toolkit/math/round';

import type { CsvColumns } from './serialize-csv';
import type { BrewSession } from '../brew/session-schema';
import type { Intake } from '../caffeine/schema';

export type CsvKind = 'intakes' | 'brews';

/** The columns that exist only so that an exported intake imports back unchanged. */
export const METADATA_HEADERS = {
  // Separate from Time, because Excel displays "08:00:12.345" as "00:12.3".
  milliseconds: 'Milliseconds',
  drinkId: 'Catalogue ID',
  id: 'Record ID',
  createdAt: 'Record created',
  updatedAt: 'Record updated',
};

export const INTAKE_COLUMNS: CsvColumns<Intake> = {
  Date: (intake) => formatISO9075(intake.takenAt, { representation: 'date' }),
  Time: (intake) => formatISO9075(intake.takenAt, { representation: 'time' }),
  Drink: (intake) => intake.name,
  'Caffeine (mg)': (intake) => intake.caffeineMg,
  'Volume (ml)': (intake) => intake.volumeMl,
  'Sipped over (min)': (intake) => intake.sipMinutes,
  'Time zone': (intake) => format(intake.takenAt, "'UTC'xxx"),
  [METADATA_HEADERS.milliseconds]: (intake) => new Date(intake.takenAt).getMilliseconds(),
  [METADATA_HEADERS.drinkId]: (intake) => intake.drinkId,
  [METADATA_HEADERS.id]: (intake) => intake.id,
  [METADATA_HEADERS.createdAt]: (intake) => new Date(intake.createdAt).toISOString(),
  [METADATA_HEADERS.updatedAt]: (intake) => new Date(intake.updatedAt).toISOString(),
};

export const BREW_COLUMNS: CsvColumns<BrewSession> = {
  Date: (brew) => formatISO9075(brew.finishedAt, { representation: 'date' }),
  Time: (brew) => formatISO9075(brew.finishedAt, { representation: 'time' }),
  Recipe: (brew) => brew.recipe.name,
  Method: (brew) => brew.method,
  Bean: (brew) => brew.bean?.name ?? null,
  Roaster: (brew) => brew.bean?.roaster ?? null,
  'Dose (g)': (brew) => brew.doseG,
  'Water (g)': (brew) => round(brew.waterG, 1),
  'Yield (g)': (brew) => brew.yieldG,
  // A plain number, because a spreadsheet converts "1:16" to a time.
  'Ratio (1:x)': (brew) => round(brew.ratio, 2),
  'Temperature (°C)': (brew) => (brew.tempC === null ? null : round(brew.tempC, 1)),
  Grind: (brew) => brew.grind,
  'Grinder setting': (brew) => brew.grinderSetting,
  'Brew time (s)': (brew) => round(brew.brewSeconds, 1),
  Rating: (brew) => brew.rating,
  Taste: (brew) => brew.taste,
  Strength: (brew) => brew.strength,
  Note: (brew) => brew.note,
};
