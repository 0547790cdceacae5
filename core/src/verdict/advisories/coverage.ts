import type { SourceState } from '../../sources';
import type { Encounter } from './way';

const NAMES = ['sigmet', 'cwa', 'gairmet', 'pirep'];

const inWords = (sources: SourceState[], last: string) =>
  sources
    .map(({ unchecked }) => unchecked)
    .join(', ')
    .replace(/, (?!.*, )/, ` ${last} `);

/** What a list of advisories does not show: that there are none, or which sources it lacks. */
export function advisoriesNote(sources: SourceState[], found: Encounter[]): string | undefined {
  const own = sources.filter(({ name }) => NAMES.includes(name));
  const read = own.filter(({ status }) => status?.ok);
  const failed = own.filter(({ status }) => status?.ok === false);
  const unasked = own.filter(({ status }) => !status);
  const sentences = [
    found.length === 0 && read.length > 0 && `No ${inWords(read, 'or')} here for this time.`,
    failed.length > 0 && `Unavailable: ${inWords(failed, 'and')}.`,
    unasked.length > 0 && `Not checked here: ${inWords(unasked, 'and')}.`,
  ];
  return sentences.filter(Boolean).join(' ') || undefined;
}
