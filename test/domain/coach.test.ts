import { type Advice, suggestAdjustment } from '../../src/domain/brew/coach';
import type { BrewSession } from '../../src/domain/brew/session-schema';
import { createTestSession, getRecipe } from '../support/coach-sessions';

type SessionFields = Partial<BrewSession>;

/** `history` is in chronological order, oldest first. */
function getAdvice(recipeId: string, ...history: SessionFields[]): Advice | null {
  const recipe = getRecipe(recipeId);
  const sessions = history.map((fields) => createTestSession(recipe, fields));
  return suggestAdjustment(recipe, sessions.reverse());
}

function createSourBrew(grinderSetting: number | null): SessionFields {
  return { taste: 'sour', grinderSetting };
}

function createBitterBrew(grinderSetting: number | null): SessionFields {
  return { taste: 'bitter', grinderSetting };
}

describe('no advice', () => {
  test('without sessions', () => {
    expect(getAdvice('pourover')).toBeNull();
  });

  test('when the newest session has only a rating', () => {
    expect(getAdvice('pourover', createSourBrew(20), { rating: 4 })).toBeNull();
  });
});

describe('grind', () => {
  test('a sour cup moves 3 clicks finer', () => {
    expect(getAdvice('pourover', createSourBrew(20))).toEqual({
      headline: 'Sour: grind a little finer',
      reason: 'Sourness means that the water took too little from the coffee. Go 3 clicks finer.',
      topicId: 'grind-sizes',
      change: { grinderSetting: 17 },
    });
  });

  test.each<[string, SessionFields[], number]>([
    ['a bitter cup moves 3 clicks coarser', [createBitterBrew(20)], 23],
    ['taste comes before strength', [{ ...createSourBrew(20), strength: 'weak' }], 17],
    ['an unchanged taste keeps the step', [20, 17].map(createSourBrew), 14],
    ['a reversal halves the step, rounded up', [createSourBrew(20), createBitterBrew(17)], 19],
    [
      'a second reversal halves it again',
      [createSourBrew(20), createBitterBrew(17), createSourBrew(19)],
      18,
    ],
    ['an untasted session is ignored', [createSourBrew(20), {}, createBitterBrew(17)], 19],
    [
      'a balanced setting is restored',
      [{ taste: 'balanced', grinderSetting: 19 }, createSourBrew(20)],
      19,
    ],
    ['ignored advice is repeated', [20, 20, 20, 20].map(createSourBrew), 17],
    ['the step stops at setting 0', [createSourBrew(2)], 0],
    ['a decimal setting has no rounding error', [createSourBrew(4.1)], 1.1],
  ])('%s', (_name, history, expectedSetting) => {
    expect(getAdvice('pourover', ...history)?.change).toEqual({ grinderSetting: expectedSetting });
  });

  test('without a setting, the reason gives the clicks and there is no change to apply', () => {
    expect(getAdvice('pourover', createSourBrew(null))).toMatchObject({
      reason: expect.stringContaining('3 clicks finer'),
      change: null,
    });
  });

  test('without a setting, a reversal still halves the step', () => {
    const advice = getAdvice('pourover', createSourBrew(null), createBitterBrew(null));
    expect(advice?.reason).toContain('2 clicks coarser');
  });
});

describe('another parameter is used', () => {
  test.each<[string, SessionFields[], Advice['change']]>([
    ['at the finest setting', [createSourBrew(0)], { tempC: 96 }],
    ['after 9 clicks with the same taste', [20, 23, 26, 29].map(createBitterBrew), { tempC: 92 }],
    [
      'after 3 suggestions without a setting',
      [null, null, null, null].map(createSourBrew),
      { tempC: 96 },
    ],
    ['between adjacent settings', [createBitterBrew(19), createSourBrew(20)], { tempC: 96 }],
    ['at the temperature limit', [{ ...createSourBrew(0), tempC: 98 }], { ratio: 17 }],
    [
      'at the ratio limit',
      [{ strength: 'weak', ratio: 14, grinderSetting: 20 }],
      { grinderSetting: 19 },
    ],
  ])('%s', (_name, history, expectedChange) => {
    expect(getAdvice('pourover', ...history)?.change).toEqual(expectedChange);
  });

  test('but never the temperature of a room-temperature recipe', () => {
    expect(getAdvice('coldbrew', createSourBrew(0))?.change).toEqual({ ratio: 9 });
  });

  test('but never more water for a cup that is already weak', () => {
    expect(getAdvice('coldbrew', { ...createSourBrew(0), strength: 'weak' })).toMatchObject({
      headline: 'Sour: brew it for longer',
      change: null,
    });
  });
});

describe('ratio', () => {
  test.each<[string, SessionFields[], number]>([
    ['a weak cup moves down 1 point', [{ strength: 'weak' }], 15],
    ['a strong cup moves up 1 point', [{ taste: 'balanced', strength: 'strong' }], 17],
    ['a reversal halves the step', [{ strength: 'weak' }, { strength: 'strong', ratio: 15 }], 15.5],
    ['the step stops at the end of the range', [{ strength: 'strong', ratio: 17.5 }], 18],
  ])('%s', (_name, history, expectedRatio) => {
    expect(getAdvice('pourover', ...history)?.change).toEqual({ ratio: expectedRatio });
  });

  test('espresso moves half a point from the measured yield', () => {
    expect(getAdvice('espresso', { strength: 'weak', yieldG: 50.4 })).toMatchObject({
      headline: 'Weak: pull a shorter shot',
      reason: expect.stringContaining('1:2.3 instead of 1:2.8'),
      change: { ratio: 2.3 },
    });
  });
});

describe('keep it', () => {
  test.each<SessionFields>([
    { taste: 'balanced', strength: 'right' },
    { taste: 'balanced' },
    { strength: 'right' },
    { taste: 'balanced', strength: 'right', brewSeconds: 18 },
  ])('for %j', (fields) => {
    expect(getAdvice('espresso', createSourBrew(20), fields)).toMatchObject({
      headline: expect.stringContaining('keep it'),
      change: null,
    });
  });
});

describe('shot time', () => {
  test.each<[string, SessionFields, string]>([
    ['espresso', { brewSeconds: 18, taste: 'sour' }, 'Sour and fast: grind a little finer'],
    ['espresso', { brewSeconds: 18, taste: 'bitter' }, 'Bitter but fast: grind a little finer'],
    ['espresso', { brewSeconds: 40, taste: 'sour' }, 'Sour but slow: grind a little coarser'],
    ['espresso', { brewSeconds: 40, taste: 'bitter' }, 'Bitter and slow: grind a little coarser'],
    ['espresso', { brewSeconds: 27, taste: 'bitter' }, 'Bitter: grind a little coarser'],
    ['espresso', { brewSeconds: 22 }, 'A fast shot: grind a little finer'],
    ['espresso', { brewSeconds: 32 }, 'A slow shot: grind a little coarser'],
    ['lungo', { brewSeconds: 25 }, 'A fast shot: grind a little finer'],
    ['turbo-shot', { brewSeconds: 25 }, 'A slow shot: grind a little coarser'],
  ])('%s with %j gives "%s"', (recipeId, fields, expectedHeadline) => {
    expect(getAdvice(recipeId, fields)?.headline).toBe(expectedHeadline);
  });

  test.each([
    ['espresso', 23],
    ['espresso', 27],
    ['espresso', 31],
    ['ristretto', 21],
    ['lungo', 35],
    ['pourover', 20],
  ])('%s in %d s is not a fault', (recipeId, brewSeconds) => {
    expect(getAdvice(recipeId, { brewSeconds })).toBeNull();
  });

  test('a skipped shot stage is not a fast shot', () => {
    expect(getAdvice('espresso', { brewSeconds: 1 })).toBeNull();
  });

  test('a shot that is still fast after 9 clicks goes finer again', () => {
    const history = [30, 27, 24, 21].map((grinderSetting) => ({ grinderSetting, brewSeconds: 18 }));
    expect(getAdvice('espresso', ...history)?.change).toEqual({ grinderSetting: 18 });
  });
});
