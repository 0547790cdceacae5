import { citing, timingOf } from '../citing';
import { aboutHazard, hazardsOf, type ReportedHazard } from '../hazards';
import { isDistant, type Sample } from '../samples';
import { prevails } from '../timeline';
import type { Reason, Rule, Situation } from '../types';

function reasonOf(found: ReportedHazard, sample: Sample, situation: Situation): Reason {
  const { period, conclusive, neighbour, from } = sample;
  const isObserved = !period && !found.nearby;
  const place = found.nearby ? 'nearby' : isObserved && !neighbour ? 'at the field' : undefined;
  const timing = timingOf(sample, situation);
  const isLater = from > situation.window.from;
  // For prevailing weather that has begun, the timing is "in the forecast" already.
  const forecast = period && !period.at && (isLater || !prevails(period)) ? 'forecast' : undefined;
  return {
    ...aboutHazard(found.hazard),
    level: found.severe && isObserved && conclusive && !isDistant(sample) ? 'NO_GO' : 'CAUTION',
    ...citing(sample, situation, found.span),
    text: `${[found.name, forecast, place, timing].filter(Boolean).join(' ')}.`,
    from: isLater ? from : undefined,
  };
}

/** Wind shear and fog are local, and a forecaster has already weighed the model's fog. */
function bearsOnField({ hazard }: ReportedHazard, sample: Sample): boolean {
  if (hazard === 'ifr' && !sample.conclusive) return false;
  return !(sample.period && isDistant(sample)) || (hazard !== 'windShear' && hazard !== 'ifr');
}

export const hazardReasons: Rule = (situation) =>
  situation.samples.flatMap((sample) =>
    hazardsOf(sample).flatMap((found) =>
      bearsOnField(found, sample) ? reasonOf(found, sample, situation) : []
    )
  );
