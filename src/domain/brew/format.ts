import { round } from 'es-toolkit/math/round';

import { parseDecimal } from '../number-text';

const SECONDS_PER_UNIT: Partial<Record<string, number>> = { s: 1, m: 60, h: 3600 };

export function formatGrams(weightG: number): string {
  return `${round(weightG, 2)} g`;
}

export function formatRatio(ratio: number): string {
  return `1:${round(ratio, 2)}`;
}

/** "0:45", "12:00" or "16:00:00". */
export function formatDuration(totalSeconds: number): string {
  const wholeSeconds = Math.round(totalSeconds);
  const hours = Math.floor(wholeSeconds / 3600);
  const minutes = Math.floor(wholeSeconds / 60) % 60;
  const seconds = String(wholeSeconds % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** Whole seconds from "45", "1:30", "16:00:00", "4 min" or "1,5 h". Returns `null` if invalid. */
export function parseDuration(text: string): number | null {
  const trimmed = text.trim().toLowerCase();
  if (/^\d+(:[0-5]\d){1,2}$/.test(trimmed)) {
    return trimmed.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0);
  }
  // Without a unit, only one decimal is accepted: "1.30" could mean a minute and a half.
  const match =
    /^([\d.,]+) *(s|secs?|seconds?|m|mins?|minutes?|h|hrs?|hours?)$/.exec(trimmed) ??
    /^(\d+(?:[.,]\d?)?)$/.exec(trimmed);
  const amount = parseDecimal(match?.[1] ?? '');
  return amount === null
    ? null
    : Math.round(amount * (SECONDS_PER_UNIT[match?.[2]?.[0] ?? 's'] ?? 1));
}

/** Accepts "16" and "1:16". Returns `null` if invalid. */
export function parseRatio(text: string): number | null {
  return parseDecimal(text.replace(/^\s*1\s*:/, ''));
}
