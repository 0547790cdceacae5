import { GROUP_KIND_WORDS, type Metar, type Taf, type UnreadGroup } from '../../reports';
import { spansOverlap } from '../../time';
import { hasContent, observationApplies, originOf } from '../samples';
import type { Reason, Rule, Situation } from '../types';

function unreadReasons(
  level: 'INCOMPLETE' | 'CAUTION',
  report: Metar | Taf,
  situation: Situation
): Reason[] {
  const mayHideWeather = ({ mayBe, during }: UnreadGroup) =>
    mayBe !== undefined &&
    (during
      ? spansOverlap(during, situation.window)
      : report.kind === 'taf' || observationApplies(situation));
  const [group, ...more] = report.unread.filter(
    (one) => !one.inRemarks && mayHideWeather(one) === (level === 'INCOMPLETE')
  );
  if (!group) return [];
  const subject = `"${group.text}"${more.length > 0 ? ` and ${more.length} more` : ''}`;
  const doubt =
    level === 'INCOMPLETE' && group.mayBe ? `, and may be ${GROUP_KIND_WORDS[group.mayBe]}` : '';
  return [
    {
      key: `unread:${report.kind}`,
      level,
      topic: 'unread',
      source: report.kind,
      text: `${subject} in the ${report.kind.toUpperCase()} could not be read${doubt}.`,
      origin: originOf({ report }, situation.wording, situation.now),
      evidence: { kind: 'report', report, span: group.span },
    },
  ];
}

const unreadAt =
  (level: 'INCOMPLETE' | 'CAUTION'): Rule =>
  (situation) =>
    [situation.briefing.metar, situation.briefing.taf].flatMap((report) =>
      report && hasContent(report) ? unreadReasons(level, report, situation) : []
    );

/** A group that may be the sky, visibility, wind or a change in the window. */
export const unreadWeather = unreadAt('INCOMPLETE');
export const otherUnreadGroups = unreadAt('CAUTION');
