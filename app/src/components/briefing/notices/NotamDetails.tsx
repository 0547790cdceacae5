import { plainText, statusText, type Notam, type Place } from '@preflight/core/notams';
import type { Wording } from '@preflight/core/units';
import { Column } from '@components/common/Layout';
import { Txt } from '@components/common/Txt';
import { RawText } from '../reports/RawText';
import { Sentence } from '../Sentence';
import { NotamStanding } from './NotamStanding';

interface Props {
  notam: Notam;
  wording: Wording;
  place?: Place;
}

export const NotamDetails = ({ notam, wording, place }: Props) => (
  <Column gap="s">
    <NotamStanding notam={notam} now={wording.now} place={place} />
    <Txt selectable>{plainText(notam)}</Txt>
    <Sentence variant="small" ink="secondary">
      {statusText(notam, wording, place)}
    </Sentence>
    <RawText text={notam.text} />
  </Column>
);
