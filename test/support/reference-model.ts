const ABSORPTION_RATE_PER_H = 4;

/** The model written directly: the formula for each dose, summed. */
export function sumFormula(
  doses: readonly { caffeineMg: number; takenAt: number }[],
  halfLifeH: number,
  time: number,
) {
  const eliminationRate = Math.LN2 / halfLifeH;
  const amplitude = ABSORPTION_RATE_PER_H / (ABSORPTION_RATE_PER_H - eliminationRate);
  let levelMg = 0;
  for (const { caffeineMg, takenAt } of doses) {
    const hours = (time - takenAt) / 3_600_000;
    if (hours > 0)
      levelMg +=
        caffeineMg *
        amplitude *
        (Math.exp(-eliminationRate * hours) - Math.exp(-ABSORPTION_RATE_PER_H * hours));
  }
  return levelMg;
}
