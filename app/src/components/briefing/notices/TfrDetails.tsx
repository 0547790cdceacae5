import {
  describeBarred,
  describeExtent,
  describeHeights,
  describeReason,
  describeTimes,
  describeValidity,
  type Tfr,
} from '@preflight/core/tfrs';
import type { Instant } from '@preflight/core/time';
import type { Wording } from '@preflight/core/units';
import { useTranslation } from 'react-i18next';
import { Column } from '@components/common/Layout';
import { Strip } from '@components/common/Strip';
import { Txt } from '@components/common/Txt';
import { RawText } from '../reports/RawText';
import { Sentence } from '../Sentence';
import { TfrSketch } from './TfrSketch';

interface Props {
  tfr: Tfr;
  wording: Wording;
  now: Instant;
}

export const TfrDetails = ({ tfr, wording, now }: Props) => {
  const { t } = useTranslation('briefing');
  const reason = describeReason(tfr);
  return (
    <Column>
      <TfrSketch tfr={tfr} tone="red" large />
      {!!reason && <Txt>{reason}</Txt>}
      {tfr.extent === 'undrawn' && <Strip tone="amber" text={t('tfrs.undrawn')} />}
      {tfr.areas.length === 0 && (
        <Txt>{`${describeBarred(tfr)}. ${describeValidity(tfr, wording, now)}.`}</Txt>
      )}
      {tfr.areas.map((area, index) => (
        <Column key={index} gap="none" accessible>
          <Sentence weight="medium">{describeExtent(area, tfr)}</Sentence>
          <Txt>{describeHeights(area, wording)}</Txt>
          <Sentence variant="small" ink="secondary">
            {`${describeBarred(tfr, area)}. ${describeTimes(area, wording, now)}.`}
          </Sentence>
        </Column>
      ))}
      <RawText text={tfr.text} />
    </Column>
  );
};
