import { categoryText, DISCLAIMER, VERDICT_NAMES, verdictText, type Level } from '../verdict';
import type { BriefingDocument, DocumentLine, DocumentSection } from './types';

export const levelName = (level: Level): string =>
  level === 'NOTE' ? 'Note' : VERDICT_NAMES[level];

/** "NO-GO, and incomplete · IFR". */
export const verdictLine = ({ category, ...verdict }: BriefingDocument): string =>
  verdictText(verdict) + (category ? ` · ${categoryText(category)}` : '');

export const lineText = ({ level, text, aside }: DocumentLine): string =>
  `${level ? `${levelName(level)}: ` : ''}${text}${aside ? ` [${aside}]` : ''}`;

/** A whole briefing as plain text, in the order of its screen. */
export function documentText(document: BriefingDocument): string {
  const sectionBlock = ({ title, lines }: DocumentSection) => [
    title,
    // Only the PDF has room for the notices in both forms.
    ...lines
      .filter(({ style, report }) => style !== 'raw' || report)
      .map((line) => `  ${lineText(line)}`),
  ];
  return [
    document.demoNotice ? [document.demoNotice] : [],
    [`${document.title} ${document.subtitle}`, document.timing],
    document.warnings.map((warning) => `! ${warning}`),
    [verdictLine(document), document.summary, document.also].filter(Boolean),
    ...document.sections.map(sectionBlock),
    [document.notChecked, DISCLAIMER],
  ]
    .filter((block) => block.length > 0)
    .map((block) => block.join('\n'))
    .join('\n\n');
}

const REASONS_ON_CARD = 6;

/** The short form for sharing: the other reasons, and the flight or the airport's reports and notices. */
export function cardOf(document: BriefingDocument): BriefingDocument {
  const about = (...topics: DocumentSection['topic'][]) =>
    document.sections.filter(({ topic }) => topics.includes(topic));

  const overviewOf = (...topics: DocumentSection['topic'][]) =>
    about(...topics).map(({ overview }) => ({ text: overview.join(' ') }));
  const { verdict } = document.result;
  const reasons = verdict.reasons.filter((reason) => reason !== verdict.deciding);
  const more = reasons.length - REASONS_ON_CARD;
  const reports = about('conditions', 'forecast').flatMap(({ lines, overview }) => {
    // Guidance is too wide for a card, and an age would be wrong by the time it is read.
    const published = lines
      .filter(({ report }, index) => report ?? lines[index + 1]?.report)
      .map(({ aside, ...line }) => line);
    // With no report of its own, an airport's section opens with why.
    return lines[0]?.style ? published : [{ text: overview[0]! }, ...published];
  });
  type Section = Omit<DocumentSection, 'overview'>;
  const ofAirport: Section[] = [
    { topic: 'conditions', title: 'Reports', lines: reports },
    { topic: 'notams', title: 'Notices', lines: overviewOf('tfrs', 'airspace', 'notams') },
    ...about('sources'),
  ];
  // With each airport's reports and notices, a route's card would be many screens tall.
  const ofRoute: Section[] = [
    { topic: 'navLog', title: 'Flight', lines: overviewOf('navLog', 'fuel', 'stations') },
  ];
  const sections: Section[] = [
    {
      topic: 'reasons',
      title: 'Other reasons',
      lines: [
        ...reasons.slice(0, REASONS_ON_CARD).map(({ level, text }) => ({ level, text })),
        ...(more > 0 ? [{ text: `And ${more} more in the full briefing.` }] : []),
      ],
    },
    ...(document.result.kind === 'ROUTE' ? ofRoute : ofAirport),
  ];
  return {
    ...document,
    sections: sections
      .filter(({ lines }) => lines.length > 0)
      .map((section) => ({ ...section, overview: [] })),
  };
}

/** The words that go with the card's picture. */
export const shareText = (document: BriefingDocument): string => documentText(cardOf(document));
