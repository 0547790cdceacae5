import type { BriefingResult } from '@preflight/core/briefing';
import { VERDICT_NAMES, type Reason } from '@preflight/core/verdict';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '@assets/theme';
import { Glyph } from '@components/common/Glyph';
import { Panel } from '@components/common/Panel';
import { Caption, Txt } from '@components/common/Txt';
import { Entry } from '../Entry';
import { LARGE_TEXT } from '../largeText';
import { conditionsAloft } from '../reports/ConditionsPanel';
import { Sentence } from '../Sentence';
import { FirstFew } from '../Unfold';
import type { BriefingView } from '../useBriefingView';
import { useEvidence } from '../useEvidence';
import { LEVEL_LOOKS } from './looks';

/** Rows for a flush panel. Each opens its report with the group highlighted. */
export const ReasonList = memo(
  ({ reasons, result }: { reasons: Reason[]; result: BriefingResult }) => {
    const { t } = useTranslation('briefing');
    const { open, sheet } = useEvidence(result.wording, result.request.now, result);
    const roomForIcon = useTheme().scale < LARGE_TEXT;
    const rows = reasons.map(({ level, text, origin, evidence }, index) => {
      const { icon, tone } = LEVEL_LOOKS[level];
      return (
        <Entry
          key={index}
          dense
          testID="reason"
          leading={roomForIcon && <Glyph icon={icon} ink={tone} size={22} />}
          onPress={evidence && (() => open(evidence, text))}>
          <Sentence>{text}</Sentence>
          <Caption>
            <Txt variant="caption" weight="bold" ink={tone}>
              {level === 'NOTE' ? t('reasons.note') : VERDICT_NAMES[level]}
            </Txt>
            {!!origin && (
              <Sentence
                variant="caption"
                weight="regular"
                ink="secondary">{` · ${origin}`}</Sentence>
            )}
          </Caption>
        </Entry>
      );
    });
    return (
      <>
        <FirstFew rows={rows} label={(count) => t('showMore', { count })} />
        {sheet}
      </>
    );
  }
);

/** The reasons after the card's, or the notes. */
export const ReasonsPanel = memo(({ view, notes }: { view: BriefingView; notes: boolean }) => {
  const { t } = useTranslation('briefing');
  const aloft = conditionsAloft(view.verdict).map(({ text }) => text);
  const listed = view.verdict.otherReasons.filter(
    ({ level, text }) => (level === 'NOTE') === notes && !aloft.includes(text)
  );
  if (listed.length === 0) return null;
  return (
    <Panel flush title={t(notes ? 'reasons.notes' : 'reasons.title')}>
      <ReasonList reasons={listed} result={view} />
    </Panel>
  );
});
