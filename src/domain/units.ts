export const ML_PER_FL_OZ = 29.5735;

export function toFahrenheit(tempC: number): number {
  return Math.round((tempC * 9) / 5 + 32);
}

/** To the nearest half degree, which converts back to the same whole `tempF`. */
export function toCelsius(tempF: number): number {
  return Math.round(((tempF - 32) * 10) / 9) / 2;
}
