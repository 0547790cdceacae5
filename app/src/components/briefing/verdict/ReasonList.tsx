import type { BriefingResult } from '@preflight/core/briefing';
import { VERDICT_NAMES, type Reason } from '@preflight/core/verdict';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '@assets/theme';
import { Glyph } from '@components/common/Glyph';
import { Caption, Txt } from '@components/common/Txt';
import { Entry } from '../Entry';
import { LARGE_TEXT } from '../largeText';
import { Sentence } from '../Sentence';
import { FirstFew } from '../Unfold';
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
