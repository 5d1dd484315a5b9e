export const ML_PER_FL_OZ = 29.5735;

export function toFahrenheit(tempC: number): number {
  return Math.round((tempC * 9) / 5 + 32);
}

export function toCelsius(tempF: number): number {
  return ((tempF - 32) * 5) / 9;
}
