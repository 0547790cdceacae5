import type { Notam } from '@preflight/core/notams';
import type { Instant } from '@preflight/core/time';
import type { Entries } from '../sources/mirror';
import { noticesAt, type Notice } from '../sources/notams/notices';
import { decodeNotice } from './notams';

/** A U.S. centre's key, by either of its codes: "ZDV KZDV", "ZAN PAZA". */
const CENTRE = /\b(?:K?Z[A-Z]{2}|PAZA|PHZH|PGZU|TJZS)\b/;

/** The notices filed under any U.S. centre. There are thousands, so only those that match are decoded. */
export const centreNotams = (entries: Entries<Notice>, wording: RegExp, now: Instant): Notam[] =>
  entries
    .keys()
    .filter((key) => CENTRE.test(key))
    .flatMap((key) =>
      noticesAt(entries, key)
        .filter(({ text }) => wording.test(text))
        .map((notice) => decodeNotice(key, notice, now))
    );
