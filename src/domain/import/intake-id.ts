import type { Intake } from '../caffeine/schema';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

type IntakeContent = Pick<Intake, 'takenAt' | 'name' | 'caffeineMg'>;

/** 32-bit FNV-1a. It only has to tell apart the drinks of a single instant. */
function hashText(text: string): number {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return hash >>> 0;
}

function formatHex(value: number, digitCount: number): string {
  return value.toString(16).padStart(digitCount, '0');
}

/**
 * Returns a function that derives a version 8 UUID from an intake's content and from how often
 * that content has occurred before. A row thus has the same id in every import and on every
 * device, and two identical rows of one file have different ids.
 */
export function createIntakeIdGenerator(): (content: IntakeContent) => string {
  const occurrenceCounts = new Map<string, number>();
  return ({ takenAt, name, caffeineMg }) => {
    const time = formatHex(takenAt, 12);
    const hash = formatHex(hashText(`${caffeineMg} ${name}`), 12);
    const occurrenceCount = occurrenceCounts.get(time + hash) ?? 0;
    occurrenceCounts.set(time + hash, occurrenceCount + 1);
    const count = formatHex(occurrenceCount, 6);
    return [
      time.slice(0, 8),
      time.slice(8),
      `8${count.slice(0, 3)}`,
      `8${count.slice(3)}`,
      hash,
    ].join('-');
  };
}
