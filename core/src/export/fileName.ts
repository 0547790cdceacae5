import { endsOf } from '../planning';
import { toIso } from '../time';
import type { BriefingDocument } from './types';

/** "Preflight-KDEN-KCOS-2027-03-10-1500Z", with no extension. A route is named by its ends. */
export function fileNameOf({ places, result }: BriefingDocument): string {
  const ends = endsOf(places).map((id) => id.replace(/\W/g, ''));
  const stamp = toIso(result.request.now).slice(0, 16).replace('T', '-').replace(':', '');
  return ['Preflight', ...ends, `${stamp}Z`].join('-');
}
