export const MOODS = ['tired', 'stressed', 'calm', 'happy', 'low', 'restless'] as const;
export const GOALS = ['energy boost', 'focus', 'relax', 'treat', 'wind down'] as const;
export const TIMES_OF_DAY = ['morning', 'afternoon', 'evening'] as const;

export type Mood = (typeof MOODS)[number];
export type Goal = (typeof GOALS)[number];
export type TimeOfDay = (typeof TIMES_OF_DAY)[number];
