import { memoize } from 'es-toolkit/function/memoize';

import { MINUTE_MS, SECOND_MS, type Instant } from '../time';

const IANA_NAME_PATTERN = /^[a-z]+\/[\w/+-]+$/i;
const OFFSET_PATTERN = /^(?:utc|gmt)?\s*([+-])(0?\d|1[0-4])(?::?([0-5]\d))?(?:\s*[([].*)?$/;

/** The zone names of RFC 5322, and those of western and central Europe. */
const ZONE_OFFSETS_H = new Map(
  Object.entries({
    z: 0,
    utc: 0,
    gmt: 0,
    bst: 1,
    cet: 1,
    cest: 2,
    est: -5,
    edt: -4,
    cst: -6,
    cdt: -5,
    mst: -7,
    mdt: -6,
    pst: -8,
    pdt: -7,
  }),
);

/** Parses "Z", "CET", "+01:00" or "UTC-5" into minutes east of UTC. Returns `null` if unknown. */
function parseOffsetMinutes(text: string): number | null {
  const normalized = text.toLowerCase();
  const namedOffsetH = ZONE_OFFSETS_H.get(normalized);
  if (namedOffsetH !== undefined) return namedOffsetH * 60;

  const match = OFFSET_PATTERN.exec(normalized);
  if (!match) return null;
  const [, sign, hours, minutes = '0'] = match;
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/** Returns `null` if the device does not know `timeZone`. */
const getZoneFormat = memoize((timeZone: string) => {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
      hour12: false,
    });
  } catch {
    return null;
  }
});

/** Parses the formatted text, because Hermes lacks `formatToParts` on iOS. */
function getOffsetMs(zoneFormat: Intl.DateTimeFormat, instant: Instant): number {
  const fields = zoneFormat.format(instant).match(/\d+/g)?.map(Number) ?? [];
  const [month = 0, day = 0, year = 0, hour = 0, minute = 0, second = 0] = fields;
  // Some engines format midnight as hour 24.
  const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute, second);
  return wallClockMs - Math.floor(instant / SECOND_MS) * SECOND_MS;
}

/**
 * Converts `wallClockMs`, a local time in `zoneText` encoded with `Date.UTC`, to an instant.
 * Returns `null` if the zone is unknown.
 */
export function convertFromZone(wallClockMs: number, zoneText: string): Instant | null {
  const offsetMinutes = parseOffsetMinutes(zoneText);
  if (offsetMinutes !== null) return wallClockMs - offsetMinutes * MINUTE_MS;

  const zoneFormat = IANA_NAME_PATTERN.test(zoneText) ? getZoneFormat(zoneText) : null;
  if (!zoneFormat) return null;
  // The second lookup corrects the estimate near a daylight saving change.
  const estimate = wallClockMs - getOffsetMs(zoneFormat, wallClockMs);
  return wallClockMs - getOffsetMs(zoneFormat, estimate);
}
