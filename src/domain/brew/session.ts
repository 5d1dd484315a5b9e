import { sum } from 'es-toolkit/math/sum';

import type { ActiveBrew } from './active-brew';
import { addsWater, computeWaterG, isYieldBased } from './amounts';
import { NO_BEAN_ID } from './constants';
import { formatDuration, formatGrams, formatRatio } from './format';
import type { Bean, BrewSession } from './session-schema';
import type { BrewParameters } from './setup-schema';
import { joinDetails, type Formatters } from '../formatters';
import { SECOND_MS } from '../time';

/** For espresso only the steps that add yield count, so preparing the basket is not shot time. */
function measureBrewSeconds({ recipe, timer }: ActiveBrew): number {
  const stagesMs = timer.completedStagesMs.filter(
    (_, index) => !isYieldBased(recipe) || addsWater(recipe, index),
  );
  return Math.round(sum(stagesMs) / SECOND_MS);
}

export function copyBean(bean: Bean | null): Pick<BrewSession, 'beanId' | 'bean'> {
  return {
    beanId: bean?.id ?? NO_BEAN_ID,
    bean: bean && { name: bean.name, roaster: bean.roaster, kind: bean.kind },
  };
}

/** The session for `brew`, whose timer has finished. */
export function createSession(brew: ActiveBrew, bean: Bean | null): BrewSession {
  const { id, recipe, parameters, timer } = brew;
  return {
    id,
    method: recipe.method,
    doseG: parameters.doseG,
    waterG: computeWaterG(recipe, parameters),
    ratio: parameters.ratio,
    tempC: parameters.tempC,
    grind: recipe.grind,
    startedAt: Math.min(timer.startedAt, timer.stageStartedAt),
    finishedAt: timer.stageStartedAt,
    updatedAt: timer.stageStartedAt,
    rating: null,
    note: '',
    recipeId: recipe.id,
    recipe,
    ...copyBean(bean),
    grinderSetting: parameters.grinderSetting,
    brewSeconds: measureBrewSeconds(brew),
    yieldG: null,
    taste: null,
    strength: null,
  };
}

export function getSessionParameters({
  doseG,
  ratio,
  tempC,
  grinderSetting,
  beanId,
}: BrewSession): BrewParameters {
  return { doseG, ratio, tempC, grinderSetting, beanId: beanId === NO_BEAN_ID ? null : beanId };
}

/** "20 g · 1:16 · grinder 24" */
export function describeSession({ doseG, ratio, grinderSetting }: BrewSession): string {
  return joinDetails(
    formatGrams(doseG),
    formatRatio(ratio),
    grinderSetting !== null && `grinder ${grinderSetting}`,
  );
}

interface SessionChange {
  label: string;
  before: string;
  after: string;
}

function describeVariables(
  session: BrewSession,
  { formatTemperature }: Formatters,
): Record<string, string | undefined> {
  return {
    Bean: session.bean?.name,
    Dose: formatGrams(session.doseG),
    Ratio: formatRatio(session.ratio),
    Temperature: formatTemperature(session.tempC),
    Grind: session.grind,
    Grinder: session.grinderSetting?.toString(),
    Time: formatDuration(session.brewSeconds),
    Yield: session.yieldG === null ? undefined : formatGrams(session.yieldG),
    Taste: session.taste ?? undefined,
    Strength: session.strength ?? undefined,
    Rating: session.rating?.toString(),
  };
}

/** The variables that both sessions recorded and that differ. */
export function listSessionChanges(
  previous: BrewSession,
  session: BrewSession,
  formatters: Formatters,
): SessionChange[] {
  const previousValues = describeVariables(previous, formatters);
  return Object.entries(describeVariables(session, formatters)).flatMap(([label, after]) => {
    const before = previousValues[label];
    return before !== undefined && after !== undefined && before !== after
      ? [{ label, before, after }]
      : [];
  });
}
