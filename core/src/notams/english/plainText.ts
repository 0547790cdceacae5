import type { Notam, Schedule } from '../types';
import { expandContractions, expandPhrase } from './expand';

const sentence = (text: string) => (/[.!?]$/.test(text) ? text : `${text}.`);

/** The message without its U.S. category keyword, such as the "NAV" of "NAV VOR U/S". */
export function messageOf({ body }: Notam): string {
  if (
    /^APRON .{0,40}\b(?:APN|RAMP|TXL|APRON|HELIPAD|PAD)\b/.test(body) &&
    !/^APRON \w{1,2}\b/.test(body)
  ) {
    return body.slice('APRON '.length);
  }
  return body
    .replace(
      /^(?:[A-Z]{2}\.\.)*ROUTE ((?:Z[A-Z]{2}[ ,]*)+)\.+ ?/,
      (_, centers: string) => `ROUTE (${centers.trim().split(/[ ,]+/).join(', ')}): `
    )
    .replace(/^(\/[A-Z]{3}\/ )?(?:NAV|SVC|COM) (?!FREQ|FAILURE|WARNING|AID|U\/S|NOT )/, '$1')
    .replace(/^(OBST|AIRSPACE) (?![^.]{3,60}\.\.|LGTS? (?!OUT\/)|CLSD|CLOSED|SAFETY)/, '$1: ')
    .replace(/^AD AP (?!CLSD|CLOSED|NOT |UNSAFE)/, 'AIRPORT: ')
    .replace(/^(?:AIRPORT:|AD) ABN\b/, 'ABN');
}

/** "daily 04:00–10:00Z". A schedule that was not read is only spelt out. */
export function scheduleText({ text, problem }: Schedule): string {
  const published = text.toUpperCase();
  if (problem) return expandPhrase(published);
  const clocked = published
    .replace(/(PLUS|MINUS) ?(\d+)(?: ?MIN)?/g, '$1 $2MIN')
    .replace(/\b([0-2]\d)([0-5]\d)Z?\b(?! [A-Z]{3} \d\d\b(?<=20\d\d .{6}))/g, '$1:$2z')
    .replace(/z ?[-/] ?(?=\d\d:)/g, '–')
    .replace(/ ?- ?/g, ' TO ')
    .replace(/\bMAY\b/g, 'May')
    .replace(/\bEV\b/g, 'EVERY');
  return expandPhrase(clocked).replace(/(\d)z\b/g, '$1Z');
}

/** The whole notice in plain English, without its start and end. */
export function plainText(notam: Notam): string {
  if (notam.refused) return notam.refused;
  const { cancellation, supersedes, limits, schedule, parts, location } = notam;
  const message = expandContractions(messageOf(notam), location);
  const sentences = [
    cancellation && `This cancels ${supersedes ? `notice ${supersedes}` : 'an earlier notice'}`,
    cancellation && message ? `Its text: ${message}` : message,
    limits && `From ${expandPhrase(limits.lower)} to ${expandPhrase(limits.upper)}`,
    schedule && `Applies ${scheduleText(schedule)}`,
    schedule?.problem,
    parts && `Only part ${parts.held.join(', ')} of ${parts.of} is here`,
  ].filter((text) => typeof text === 'string' && text !== '');
  return sentences.map((text) => sentence(String(text))).join(' ') || 'The notice has no text.';
}
