import type { Airport } from '@preflight/core/airports';
import { digest, type Notam } from '@preflight/core/notams';
import { areasOfNotice, FIELD_REACH_NM, reachesField } from '@preflight/core/tfrs';
import type { Instant } from '@preflight/core/time';
import type { Clock } from '../context';
import type { Entries } from '../sources/mirror';
import { notamsAt, type Notice } from '../sources/notams/notices';
import { latitudeTest } from './placeIndex';

/** A U.S. centre's key, by either of its codes: "ZDV KZDV", "ZAN PAZA". */
const CENTRE = /\b(?:K?Z[A-Z]{2}|PAZA|PHZH|PGZU|TJZS)\b/;

/** The notices filed under any U.S. centre. There are thousands, so only those that match are decoded. */
export const centreNotams = (entries: Entries<Notice>, wording: RegExp, now: Instant): Notam[] =>
  entries
    .keys()
    .filter((key) => CENTRE.test(key))
    .flatMap((key) => notamsAt(entries, key, now, wording));

/** A position, a part of a notice whose other parts may hold one, or a cancellation. */
const MAY_PLACE = /\d ?[NS][ /,]{0,3}\d{5}|\bPART\s+\d|\bCANCEL|\bCNL\b|NOTAMC/;

const place = (notam: Notam) =>
  areasOfNotice(notam).map((area) => ({
    area,
    mayReach: latitudeTest(area.polygon, FIELD_REACH_NM),
  }));

type Placed = ReturnType<typeof place>;

/** The centres' notices whose areas reach an airport. Each is placed once, when it arrives. */
export function centreNoticesOver(entries: Entries<Notice>, clock: Clock) {
  let placedByBody = new Map<string, Placed>();
  const index = entries.derive(() => {
    const known = placedByBody;
    placedByBody = new Map();
    const notices = new Map<string, { notam: Notam; placed: Placed }>();
    for (const notam of digest(centreNotams(entries, MAY_PLACE, clock()), clock())) {
      const { body, effectiveFrom, effectiveTo, schedule } = notam;
      const placed = known.get(body) ?? place(notam);
      placedByBody.set(body, placed);
      // An area that spans several centres is filed under each.
      const key = `${effectiveFrom} ${effectiveTo} ${schedule?.text} ${body}`;
      if (placed.length > 0 && !notices.has(key)) notices.set(key, { notam, placed });
    }
    return [...notices.values()];
  });

  return (airport: Airport): Notam[] =>
    index()
      .filter(({ placed }) =>
        placed.some(({ area, mayReach }) => mayReach([airport]) && reachesField(area, airport))
      )
      .map(({ notam }) => notam);
}
