import { readFileSync } from 'node:fs';

import { sumBy } from 'es-toolkit/math';
import { z } from 'zod';

import ratesJson from '../../src/content/caffeine-rates.json';
import { CATALOGUE } from '../../src/content/catalogue';
import type { Serving } from '../../src/domain/drinks/catalogue-schema';

/** `caffeineMg` per `quantity` of `unit`, as given in `entry` of `source`. */
const rateSchema = z.strictObject({
  caffeineMg: z.number().min(0),
  quantity: z.number().positive(),
  unit: z.enum(['ml', 'g', 'item']),
  source: z.string().min(1),
  entry: z.string().min(1),
  decafRateId: z.string().optional(),
});

type Rate = z.infer<typeof rateSchema>;

const RATES = z.record(z.string(), rateSchema).parse(ratesJson);

function getRate(rateId: string): Rate {
  const rate = RATES[rateId];
  if (!rate) throw new Error(`caffeine-rates.json has no rate with the id "${rateId}"`);
  return rate;
}

function getDecafRate(rateId: string): Rate {
  return getRate(getRate(rateId).decafRateId ?? rateId);
}

function computeCaffeineMg(basis: Serving['basis'], resolveRate: (rateId: string) => Rate): number {
  const totalMg = sumBy(Object.entries(basis), ([rateId, quantity = 0]) => {
    const rate = resolveRate(rateId);
    return (quantity * rate.caffeineMg) / rate.quantity;
  });
  return Math.round(totalMg);
}

const SERVINGS = CATALOGUE.flatMap(({ id, servings }) =>
  servings.map((serving) => ({ id, ...serving })),
);

describe('caffeine figures', () => {
  test('every caffeineMg follows from its basis', () => {
    const mismatches = SERVINGS.filter(
      ({ basis, caffeineMg }) => caffeineMg !== computeCaffeineMg(basis, getRate),
    );
    expect(mismatches).toEqual([]);
  });

  test('every decafMg follows from its basis at the decaf rates', () => {
    const mismatches = SERVINGS.filter(
      ({ basis, decafMg }) =>
        decafMg !== null && decafMg !== computeCaffeineMg(basis, getDecafRate),
    );
    expect(mismatches).toEqual([]);
  });

  test('every decafMg is below its caffeineMg', () => {
    expect(
      SERVINGS.filter(({ caffeineMg, decafMg }) => decafMg !== null && decafMg >= caffeineMg),
    ).toEqual([]);
  });
});

describe('caffeine-rates.json', () => {
  test('has no unused rate', () => {
    const usedRateIds = SERVINGS.flatMap(({ basis }) => Object.keys(basis)).flatMap((rateId) => [
      rateId,
      getRate(rateId).decafRateId,
    ]);
    expect(Object.keys(RATES).filter((rateId) => !usedRateIds.includes(rateId))).toEqual([]);
  });

  test('names only sources that docs/drinks.md credits', () => {
    const documentation = readFileSync('docs/drinks.md', 'utf8');
    expect(
      Object.values(RATES).filter(({ source }) => !documentation.includes(`| ${source} `)),
    ).toEqual([]);
  });
});
