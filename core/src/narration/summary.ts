import type { BriefingDocument } from '../export';

/** The briefing in a few paragraphs, written by rule. The verdict line is not among them. */
export const summaryOf = ({ sections }: BriefingDocument): string =>
  sections
    .map(({ overview }) => overview.join(' '))
    .filter(Boolean)
    .join('\n\n');
