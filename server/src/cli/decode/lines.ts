import type { CategoryReading, Line, Report } from '@preflight/core/reports';

/** Labels in one column and their texts in another. */
export function linesText(lines: Pick<Line, 'label' | 'text'>[], indent = ''): string {
  const width = Math.max(...lines.map(({ label }) => label.length));
  return lines.map(({ label, text }) => `${indent}${label.padEnd(width)}  ${text}`).join('\n');
}

export const categoryLine = ({ category, noBetterThan }: CategoryReading) => ({
  label: 'Category',
  text: noBetterThan ? `${category}, no better than ${noBetterThan}` : category,
});

/** A refusal is an error on the command line. */
export function accepted<R extends Report>(report: R): R {
  if (report.refusal) throw new Error(report.refusal.message);
  return report;
}

export const doubtsOf = ({ unread, repaired }: Report) => ({
  unread: unread.map(({ text }) => text),
  repaired: repaired.map(({ text, readAs }) => ({ text, readAs })),
});
