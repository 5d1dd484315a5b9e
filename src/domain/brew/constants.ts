export const METHOD_IDS = ['pourover', 'aeropress', 'frenchpress', 'espresso', 'coldbrew'] as const;
export const GRINDS = ['extra-fine', 'fine', 'medium-fine', 'medium', 'coarse'] as const;
export const RATIO_BASES = ['totalWater', 'beverageOut'] as const;
export const BEAN_KINDS = ['arabica', 'robusta', 'decaf'] as const;
export const TASTES = ['sour', 'balanced', 'bitter'] as const;
export const STRENGTHS = ['weak', 'right', 'strong'] as const;

export const MAX_NOTE_LENGTH = 500;

/** `beanId` of a session without a bean. RxDB cannot index a nullable field. */
export const NO_BEAN_ID = '';

export type MethodId = (typeof METHOD_IDS)[number];
export type BeanKind = (typeof BEAN_KINDS)[number];
