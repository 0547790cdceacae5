import type { Point } from '@preflight/core/geo';
import { plainText, statusText, unreadSpans, type Notam } from '@preflight/core/notams';
import type { Instant } from '@preflight/core/time';
import { withPilotUnits, type Wording } from '@preflight/core/units';
import type { ReactNode } from 'react';
import { Column } from '@components/common/Layout';
import { Txt } from '@components/common/Txt';
import { RawText } from '../reports/RawText';
import { Sentence } from '../Sentence';
import { NotamStanding } from './NotamStanding';

interface Props {
  notam: Notam;
  wording: Wording;
  now: Instant;
  /** The time judged, if it is not now. */
  at?: Instant;
  place?: Point;
  children?: ReactNode;
}

export const NotamDetails = ({ notam, wording, now, at = now, place, children }: Props) => (
  <Column gap="s">
    <NotamStanding notam={notam} now={at} place={place} />
    <Txt selectable>{withPilotUnits(plainText(notam), wording.units)}</Txt>
    <Sentence variant="small" ink="secondary">
      {statusText(notam, wording, now, place, at)}
    </Sentence>
    <RawText text={notam.text} highlights={unreadSpans(notam)} />
    {children}
  </Column>
);
