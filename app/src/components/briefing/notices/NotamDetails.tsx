import type { Point } from '@preflight/core/geo';
import { plainText, statusText, type Notam } from '@preflight/core/notams';
import type { Instant } from '@preflight/core/time';
import type { Wording } from '@preflight/core/units';
import { Column } from '@components/common/Layout';
import { Txt } from '@components/common/Txt';
import { RawText } from '../reports/RawText';
import { Sentence } from '../Sentence';
import { NotamStanding } from './NotamStanding';

interface Props {
  notam: Notam;
  wording: Wording;
  now: Instant;
  place?: Point;
}

export const NotamDetails = ({ notam, wording, now, place }: Props) => (
  <Column gap="s">
    <NotamStanding notam={notam} now={now} place={place} />
    <Txt selectable>{plainText(notam)}</Txt>
    <Sentence variant="small" ink="secondary">
      {statusText(notam, wording, now, place)}
    </Sentence>
    <RawText text={notam.text} />
  </Column>
);
