export const MAX_DOSE_MG = 1000;

/** A single dose above this value requires confirmation. */
export const CONFIRMATION_DOSE_MG = 400;

export const MAX_VOLUME_ML = 5000;
