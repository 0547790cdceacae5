const ROUND_STEPS = [1, 2, 2.5, 5, 10];
const INTERVALS = 4;

/**
 * An axis from 0 to at least `highest`, with round, evenly spaced ticks. A `power` of 2 stretches
 * the low end, where a ceiling matters most.
 */
export function axisUpTo(highest: number, power: 1 | 2) {
  const least = Math.max(highest, 1) / INTERVALS ** power;
  const decade = 10 ** Math.floor(Math.log10(least));
  const step = ROUND_STEPS.map((round) => round * decade).find((size) => size >= least)!;
  const top = step * INTERVALS ** power;
  return {
    ticks: Array.from({ length: INTERVALS + 1 }, (_, index) => step * index ** power),
    /** 0 at the bottom, 1 at the top. */
    shareOf: (value: number) => (value / top) ** (1 / power),
  };
}
