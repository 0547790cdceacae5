import { decodeAdvisory, decodePirep, type AnyAdvisory, type Pirep } from '../advisories';
import { decodeNotam, type Notam } from '../notams';
import { decodeGuidance, decodeMetar, decodeTaf, type Forecast, type Metar } from '../reports';
import { decodeTfr, MAX_TFR_XML_LENGTH, type Tfr } from '../tfrs';
import type { Instant } from '../time';
import { formatNumber } from '../units';
import { splitPasted, type Piece } from './split';

export type PastedItem =
  | { kind: 'metar'; metar: Metar }
  | { kind: 'taf' | 'guidance'; forecast: Forecast }
  | { kind: 'notam'; notam: Notam }
  | { kind: 'tfr'; tfr: Tfr }
  | { kind: 'sigmet' | 'cwa' | 'airmet' | 'pirep'; report: AnyAdvisory | Pirep }
  | { kind: 'unread'; raw: string; message: string };

export const NOT_RECOGNISED =
  'This is not a METAR, TAF, NOTAM, TFR, SIGMET, AIRMET, CWA or pilot report.';

function decodePiece({ kind, raw }: Piece, now: Instant): PastedItem {
  const unread = (message: string): PastedItem => ({ kind: 'unread', raw, message });
  switch (kind) {
    case 'metar': {
      const metar = decodeMetar(raw, now);
      return metar.refusal ? unread(metar.refusal.message) : { kind, metar };
    }
    case 'taf':
    case 'guidance': {
      const forecast = kind === 'taf' ? decodeTaf(raw, now) : decodeGuidance(raw);
      return forecast.refusal ? unread(forecast.refusal.message) : { kind, forecast };
    }
    case 'notam': {
      const notam = decodeNotam(raw, now);
      return notam.refused ? unread(notam.refused) : { kind, notam };
    }
    case 'tfr': {
      const tfr = decodeTfr(raw, now);
      return 'refused' in tfr ? unread(tfr.message) : { kind, tfr };
    }
    case 'sigmet':
    case 'cwa':
    case 'airmet':
      return { kind, report: decodeAdvisory(raw, now) };
    case 'pirep':
      return { kind, report: decodePirep(raw, now) };
    default:
      return unread(NOT_RECOGNISED);
  }
}

/** Decodes whatever was pasted. Text that is no report comes back as unread, never dropped. */
export function decodePasted(text: string, now: Instant): PastedItem[] {
  if (text.length <= MAX_TFR_XML_LENGTH)
    return splitPasted(text).map((piece) => decodePiece(piece, now));
  const message = `This is too long to decode: the limit is ${formatNumber(MAX_TFR_XML_LENGTH)} characters.`;
  return [{ kind: 'unread', raw: text, message }];
}
