import {
  closureText,
  headline,
  isOfTheField,
  withdrawsApproach,
  type Closure,
  type Notam,
} from '../../notams';
import { flightCategory } from '../../reports';
import { spansOverlap } from '../../time';
import { timeText } from '../citing';
import { bestEndsAffected, mayBeBest } from '../bestRunway';
import { isSlippery, reachOf } from '../runways';
import type { Reason, Situation } from '../types';
import { closureReasons } from './closures';
import { inForce, noticeReason, noticesOf } from './noticeReason';

/** With more notices to read than this, the rest share one line. */
const MOST_NAMED = 3;

function unlitRunways(situation: Situation): Reason[] {
  const { briefing, night, runwayPeriods, window } = situation;
  const unlit = briefing.notams.filter((notam) => notam.unlit);
  if (unlit.length === 0) return [];
  for (const dark of night) {
    for (const period of runwayPeriods.filter((one) => spansOverlap(one, dark))) {
      const span = { from: Math.max(dark.from, period.from), to: Math.min(dark.to, period.to) };
      const out = inForce(unlit, span, situation);
      const darkening = ({ runway }: (typeof period.ends)[number]) =>
        out.filter((notam) => reachOf(notam.unlit!, runway, briefing.airport));
      const [best] = bestEndsAffected(period, situation, (end) => darkening(end).length > 0);
      const notams = best
        ? darkening(best)
        : out.filter((one) => mayBeBest(one.unlit!, period, situation));
      if (notams.length === 0) continue;
      const from = dark.from > window.from ? dark.from : undefined;
      const lights = best ? `Runway ${best.runway.ident}'s lights` : 'The runway lights';
      const text = `${lights} are out, and it is night${from ? ` from ${timeText(from, situation)}` : ''}.`;
      return [
        noticeReason(
          { key: 'unlit', level: 'CAUTION', topic: 'notice', label: 'Runway lights', text },
          notams,
          from
        ),
      ];
    }
  }
  return [];
}

const headlineOf = (notam: Notam, { wording, window, briefing }: Situation) =>
  headline(notam, { ...wording, timeZone: undefined }, window.from, briefing.airport).replace(
    /(?<![.…])$/,
    '.'
  );

const noteOf = (text: string, notams: Notam[]) =>
  noticeReason({ level: 'NOTE', topic: 'notice', text }, notams);

/** One notice by its headline, or several by their number. */
function summary(notams: Notam[], about: string, situation: Situation): Reason[] {
  const [first, second] = notams;
  if (!first) return [];
  return [noteOf(second ? `${notams.length} ${about}.` : headlineOf(first, situation), notams)];
}

/** Jet fuel alone is of no use to a light airplane. */
const leavesNoFuel = ({ outage }: Notam) =>
  outage?.of === 'fuel' &&
  (/AVGAS|100 ?LL/.test(outage.what) || !/\bJET|\bJP-?\d|\bF-?34/.test(outage.what));

/** Lost approaches, and bars on IFR flight, matter in IFR weather or under instrument minimums. */
function instrumentReasons(situation: Situation): Reason[] {
  const { briefing, minimums, samples, window } = situation;
  const isIfr = samples.some(({ conditions, neighbour, conclusive }) => {
    const { category, noBetterThan = category } = flightCategory(conditions);
    return (conclusive || neighbour) && (noBetterThan === 'IFR' || noBetterThan === 'LIFR');
  });
  if (!isIfr && !minimums.instrument) return [];
  const isBar = ({ onlyFor }: Closure) => onlyFor === 'instrument';
  const notams = inForce(
    briefing.notams.filter((one) => one.closures.some(isBar) || withdrawsApproach(one)),
    window,
    situation
  );
  const bars = notams.flatMap((notam) => {
    const bar = notam.closures.find(isBar);
    const text = bar && `${closureText(bar)}.`;
    return text ? noticeReason({ level: 'CAUTION', topic: 'closure', text }, [notam]) : [];
  });
  const lost = notams.filter(withdrawsApproach);
  return [
    ...bars,
    ...summary(
      lost,
      'notices take an instrument approach, or an aid to one, out of use',
      situation
    ),
  ];
}

const limitsTheField = ({ worthNoting, unread, closures, runwayConditions }: Notam) =>
  worthNoting ||
  unread.length > 0 ||
  closures.some(isOfTheField) ||
  runwayConditions.some(isSlippery);

/** Every notice that is judged, and then notes on the others that limit the airport or a runway. */
export function noticeReasons(situation: Situation): Reason[] {
  const { briefing, window } = situation;
  const fuel = inForce(briefing.notams.filter(leavesNoFuel), window, situation);
  const judged = [
    ...closureReasons(situation),
    ...unlitRunways(situation),
    ...instrumentReasons(situation),
    ...summary(fuel, 'notices say that fuel is not available', situation),
  ];
  const cited = new Set(judged.flatMap(noticesOf));
  const left = inForce(
    briefing.notams.filter((notam) => limitsTheField(notam) && !cited.has(notam)),
    window,
    situation
  );
  const named = left.slice(0, left.length > MOST_NAMED ? MOST_NAMED - 1 : MOST_NAMED);
  return [
    ...judged,
    ...named.map((notam) => noteOf(headlineOf(notam, situation), [notam])),
    ...summary(
      left.slice(named.length),
      'more notices about the airport or its runways to read',
      situation
    ),
  ];
}
