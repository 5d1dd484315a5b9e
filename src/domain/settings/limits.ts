export const HALF_LIFE_RANGE_H = { min: 2, max: 10 };
export const THRESHOLD_RANGE_MG = { min: 10, max: 200 };
export const DAILY_LIMIT_RANGE_MG = { min: 10, max: 1000 };
