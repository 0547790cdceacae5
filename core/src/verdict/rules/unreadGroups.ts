import { GROUP_KIND_WORDS, type UnreadGroup } from '../../reports';
import { spansOverlap } from '../../time';
import { citing, reportName, timeText } from '../citing';
import { firstOfEach } from '../levels';
import { observationApplies } from '../samples';
import { hasContent } from '../timeline';
import type { Level, Reason, Situation } from '../types';

/** What the group may be, and so what the pilot should look for in it. */
function doubtOf({ mayBe, during }: UnreadGroup, level: Level, situation: Situation): string {
  if (!mayBe) return '. It does not look like wind, visibility or cloud: read it in the report.';
  const guess = `, and may be ${GROUP_KIND_WORDS[mayBe]}`;
  if (level === 'INCOMPLETE') return `${guess}.`;
  return during && during.from >= situation.window.to
    ? `${guess} from ${timeText(during.from, situation)}, after these 3 hours.`
    : `${guess} before this time.`;
}

function unreadReasons(level: 'INCOMPLETE' | 'CAUTION', situation: Situation): Reason[] {
  const { briefing, samples, window } = situation;
  const own = [briefing.metar, ...briefing.forecasts].flatMap((report) =>
    report ? { report } : []
  );
  // Of another station's report, only what may hide its weather concerns this field.
  const relied = level === 'INCOMPLETE' ? samples.filter(({ conclusive }) => conclusive) : [];
  return firstOfEach([...own, ...relied], ({ report }) => report).flatMap((cited) => {
    const { report } = cited;
    if (!hasContent(report)) return [];
    const applies = report.kind !== 'metar' || observationApplies(situation);
    const mayHideWeather = ({ mayBe, during }: UnreadGroup) =>
      mayBe !== undefined && (during ? spansOverlap(during, window) : applies);
    const [group, ...more] = report.unread.filter(
      (one) => !one.inRemarks && mayHideWeather(one) === (level === 'INCOMPLETE')
    );
    if (!group) return [];
    const subject = `"${group.text}"${more.length > 0 ? ` and ${more.length} more` : ''}`;
    return {
      key: `unread:${report.kind}`,
      level,
      topic: 'unread',
      text: `${subject} in the ${reportName(cited)} could not be read${doubtOf(group, level, situation)}`,
      ...citing({ ...cited, period: undefined }, situation, group.span),
    };
  });
}

/** INCOMPLETE for a group that may be the sky, visibility, wind or a change in the window. */
export const unreadGroups = (situation: Situation): Reason[] =>
  (['INCOMPLETE', 'CAUTION'] as const).flatMap((level) => unreadReasons(level, situation));
