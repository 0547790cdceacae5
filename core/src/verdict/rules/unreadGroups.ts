import { GROUP_KIND_WORDS, type UnreadGroup } from '../../reports';
import { spansOverlap } from '../../time';
import { citing, REPORT_NAMES } from '../citing';
import { observationApplies } from '../samples';
import { hasContent } from '../timeline';
import type { Reason, Situation } from '../types';

function unreadReasons(level: 'INCOMPLETE' | 'CAUTION', situation: Situation): Reason[] {
  const { briefing, samples, window } = situation;
  const relied = samples.filter(({ conclusive }) => conclusive).map(({ report }) => report);
  return [...new Set([briefing.metar, ...briefing.forecasts, ...relied])].flatMap((report) => {
    if (!report || !hasContent(report)) return [];
    const applies = report.kind !== 'metar' || observationApplies(situation);
    const mayHideWeather = ({ mayBe, during }: UnreadGroup) =>
      mayBe !== undefined && (during ? spansOverlap(during, window) : applies);
    const [group, ...more] = report.unread.filter(
      (one) => !one.inRemarks && mayHideWeather(one) === (level === 'INCOMPLETE')
    );
    if (!group) return [];
    const subject = `"${group.text}"${more.length > 0 ? ` and ${more.length} more` : ''}`;
    const doubt =
      level === 'INCOMPLETE' && group.mayBe ? `, and may be ${GROUP_KIND_WORDS[group.mayBe]}` : '';
    return {
      key: `unread:${report.kind}`,
      level,
      topic: 'unread',
      text: `${subject} in the ${REPORT_NAMES[report.kind]} could not be read${doubt}.`,
      ...citing({ report }, situation, group.span),
    };
  });
}

/** A group that may be the sky, visibility, wind or a change in the window. */
export const unreadWeather = (situation: Situation) => unreadReasons('INCOMPLETE', situation);
export const otherUnreadGroups = (situation: Situation) => unreadReasons('CAUTION', situation);
