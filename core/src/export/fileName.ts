import { endsOf } from '../planning';
import { toIso, type Instant } from '../time';
import type { BriefingDocument } from './types';

/** "Preflight-KDEN-KCOS-2027-03-10-1500Z", with no extension. A route is named by its ends. */
export function fileNameOf({ places }: BriefingDocument, now: Instant): string {
  const ends = endsOf(places).map((id) => id.replace(/\W/g, ''));
  const stamp = toIso(now).slice(0, 16).replace('T', '-').replace(':', '');
  return ['Preflight', ...ends, `${stamp}Z`].join('-');
}
