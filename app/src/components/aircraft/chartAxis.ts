const MARGIN = 0.1;

/** An axis that holds all of `values` with a margin, and at most `maxTicks` round figures on it. */
export function chartAxis(values: number[], maxTicks: number) {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  const margin = (most - least || 1) * MARGIN;
  const [from, span] = [least - margin, most - least + 2 * margin];

  const magnitude = 10 ** Math.floor(Math.log10(span / maxTicks));
  const step = magnitude * ([1, 2, 5].find((size) => size * magnitude * maxTicks >= span) ?? 10);
  const ticks: number[] = [];
  for (let n = Math.ceil(from / step); n * step < from + span; n++) ticks.push(n * step);

  return { ticks, shareOf: (value: number) => (value - from) / span };
}
