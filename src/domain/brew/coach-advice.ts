import { round } from 'es-toolkit/math/round';
import { capitalize } from 'es-toolkit/string/capitalize';

import { formatCount } from '../formatters';
import { isYieldBased } from './amounts';
import type { Adjustment } from './coach-adjustments';
import { type Fault, getActualRatio, getPlannedShotSeconds } from './coach-diagnosis';
import { formatRatio } from './format';
import type { BrewSession } from './session-schema';
import type { BrewParameters } from './setup-schema';

export interface Advice {
  headline: string;
  reason: string;
  topicId: string;
  /** The one new absolute value, or `null` if Brew Setup has nothing to apply. */
  change: Partial<BrewParameters> | null;
}

const GENERAL_TOPIC_ID = 'dialling-in';
const TOPIC_IDS = { grinderSetting: 'grind-sizes', ratio: 'ratios', tempC: 'water-temperature' };

const CAUSES = {
  sour: 'Sourness means that the water took too little from the coffee.',
  bitter: 'Bitterness means that the water took too much from the coffee.',
  weak: 'A weak cup has too little coffee in it for the water.',
  strong: 'A strong cup has too much coffee in it for the water.',
};

const TECHNIQUE_ACTIONS: Record<Fault, string> = {
  sour: 'brew it for longer',
  bitter: 'brew it for less time',
  weak: 'brew it for longer',
  strong: 'add water in the cup',
  fast: 'level and tamp with more care',
  slow: 'use a little less coffee',
};

function describeSymptom(fault: Fault, { taste }: BrewSession): string {
  if (fault === 'fast' && taste === 'sour') return 'Sour and fast';
  if (fault === 'fast' && taste === 'bitter') return 'Bitter but fast';
  if (fault === 'slow' && taste === 'bitter') return 'Bitter and slow';
  if (fault === 'slow' && taste === 'sour') return 'Sour but slow';
  return fault === 'fast' || fault === 'slow' ? `A ${fault} shot` : capitalize(fault);
}

function describeCause(fault: Fault, session: BrewSession): string {
  if (fault !== 'fast' && fault !== 'slow') return CAUSES[fault];
  const plannedSeconds = getPlannedShotSeconds(session.recipe);
  return `The shot took ${round(session.brewSeconds)} s, and this recipe aims for ${plannedSeconds} s.`;
}

function describeAction({ parameter, direction }: Adjustment, session: BrewSession): string {
  const isIncrease = direction > 0;
  if (parameter === 'grinderSetting') return `grind a little ${isIncrease ? 'coarser' : 'finer'}`;
  if (parameter === 'tempC') return `use ${isIncrease ? 'hotter' : 'cooler'} water`;
  return isYieldBased(session.recipe)
    ? `pull a ${isIncrease ? 'longer' : 'shorter'} shot`
    : `use a little ${isIncrease ? 'more' : 'less'} water`;
}

function describeAmount(adjustment: Adjustment, session: BrewSession): string {
  const isIncrease = adjustment.direction > 0;
  switch (adjustment.parameter) {
    case 'grinderSetting':
      return `Go ${formatCount(adjustment.clicks, 'click')} ${isIncrease ? 'coarser' : 'finer'}.`;
    case 'ratio':
      return `Try ${formatRatio(adjustment.value)} instead of ${formatRatio(getActualRatio(session))}.`;
    case 'tempC':
      return isIncrease ? 'Hotter water draws out more.' : 'Cooler water draws out less.';
  }
}

/** Explains a fallback parameter or a halved step. Returns `null` for an ordinary step. */
function describeChoice(fault: Fault, adjustment: Adjustment): string | null {
  const isStrengthFault = fault === 'weak' || fault === 'strong';
  if (isStrengthFault && adjustment.parameter !== 'ratio') {
    return 'The ratio is at this recipe’s limit.';
  }
  if (!isStrengthFault && adjustment.parameter !== 'grinderSetting') {
    return 'The grind has done what it can.';
  }
  return adjustment.isReversal
    ? 'An earlier cup was off the other way, so keep the step small.'
    : null;
}

export function createChangeAdvice(
  fault: Fault,
  adjustment: Adjustment,
  session: BrewSession,
): Advice {
  const sentences = [
    describeCause(fault, session),
    describeChoice(fault, adjustment),
    describeAmount(adjustment, session),
  ];
  return {
    headline: `${describeSymptom(fault, session)}: ${describeAction(adjustment, session)}`,
    reason: sentences.filter((sentence) => sentence !== null).join(' '),
    topicId: TOPIC_IDS[adjustment.parameter],
    change: adjustment.value === null ? null : { [adjustment.parameter]: adjustment.value },
  };
}

/** Advice for a `fault` that remains when every parameter is at its limit. */
export function createTechniqueAdvice(fault: Fault, session: BrewSession): Advice {
  return {
    headline: `${describeSymptom(fault, session)}: ${TECHNIQUE_ACTIONS[fault]}`,
    reason: `${describeCause(fault, session)} This recipe’s settings can go no further, so another recipe may suit these beans better.`,
    topicId: GENERAL_TOPIC_ID,
    change: null,
  };
}

export function createKeepAdvice({ taste }: BrewSession): Advice {
  const isBalanced = taste === 'balanced';
  return {
    headline: isBalanced ? 'Just right: keep it' : 'The right strength: keep it',
    reason: isBalanced
      ? 'That cup was balanced. Brew it the same way next time.'
      : 'The ratio suits you. Note the taste next time to fine-tune the grind.',
    topicId: GENERAL_TOPIC_ID,
    change: null,
  };
}
