import { activeSpans, describeHeights, tfrSpan, type Tfr } from '../../tfrs';
import { HOUR, spansOverlap } from '../../time';
import { formatDistance, midSentence } from '../../units';
import { gravestOf, NEAR_TFR_NM, timeText, type Reason, type ReasonDraft } from '../../verdict';
import { withTimingMargin, type Crossing } from '../crossings';
import { clockAt, type RouteFlight } from '../flight';
import { activityOnPassing, blocks, enteringText } from './barriers';

/** A restriction that starts this soon after the flight has passed would catch a late departure. */
const DELAY_ALLOWED = 3 * HOUR;

function crossingReasons(crossing: Crossing, flight: RouteFlight): ReasonDraft[] {
  const { altitudeFt, wording } = flight;
  const { tfr, area, barred, beside } = crossing;
  const passage = flight.over(crossing);
  const estimate = area.estimatedEnd ? ' Its end is an estimate.' : '';
  const caution = (text: string): ReasonDraft[] => [{ level: 'CAUTION', text: text + estimate }];
  const where = `${formatDistance(crossing.fromNm)} from departure`;
  const heights = midSentence(describeHeights(area, wording));

  if (!passage || barred === 'drones') return [];
  if (activityOnPassing(crossing, flight) === 'inactive') {
    const { to } = withTimingMargin(passage);
    const [later] = beside ? [] : activeSpans(area, { from: to, to: to + DELAY_ALLOWED });
    if (!later) return [];
    return caution(
      `A TFR on the route starts at ${timeText(later.from, clockAt(flight, crossing.fromNm))}, after you pass.`
    );
  }
  const active = tfr.kind === 'stadium' ? 'an active stadium TFR' : 'an active TFR';
  const what = barred === 'procedure' ? 'an area with special flight rules' : active;
  if (beside) return caution(`The route passes within ${NEAR_TFR_NM} nm of ${what}.`);
  if (barred === 'procedure') return caution(`The route enters ${what}, ${where}.`);
  if (!crossing.barsFlight) {
    return caution(`The flight takes off or lands inside ${what}, which ATC must authorize.`);
  }
  if (blocks(crossing, flight)) {
    const text = `${enteringText(crossing, flight)} ${what}, ${where} (${heights}).${estimate}`;
    return [{ level: 'NO_GO', text }];
  }
  const side = altitudeFt > crossing.ceilingFt ? 'over' : 'under';
  return caution(
    `The route passes ${side} ${what}, ${where} (${heights}). Stay clear of it in the climb and descent.`
  );
}

/** Whether a notice that bars piloted flight has an area that could not be drawn. */
export const isUnplaced = (tfr: Tfr, { over, ahead }: RouteFlight): boolean => {
  if (tfr.extent !== 'undrawn' || tfr.barred === 'drones') return false;
  const { from, to } = over(ahead)!;
  return spansOverlap(tfrSpan(tfr), { from, to: to + DELAY_ALLOWED });
};

/** One reason for each TFR that concerns the flight, from its gravest area. */
export const tfrReasons = (flight: RouteFlight): Reason[] =>
  flight.course.tfrs.flatMap((tfr) => {
    const drafts = flight.course.crossings
      .filter((crossing) => crossing.tfr === tfr)
      .flatMap((crossing) => crossingReasons(crossing, flight));
    if (isUnplaced(tfr, flight)) {
      const text = 'The outline of a TFR could not be read, so it may lie on the route.';
      drafts.push({ level: 'INCOMPLETE', text });
    }
    return gravestOf(tfr, drafts);
  });
