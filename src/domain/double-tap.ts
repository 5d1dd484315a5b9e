export const DOUBLE_TAP_WINDOW_MS = 350;

const DOUBLE_TAP_RADIUS = 24;

export interface Tap {
  timeMs: number;
  x: number;
  y: number;
}

export function isDoubleTap(first: Tap, second: Tap): boolean {
  const distance = Math.hypot(second.x - first.x, second.y - first.y);
  return second.timeMs - first.timeMs < DOUBLE_TAP_WINDOW_MS && distance < DOUBLE_TAP_RADIUS;
}
