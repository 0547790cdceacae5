import type { Point, Proximity } from '@preflight/core/geo';
import {
  describeBarred,
  describeHeights,
  describeProximity,
  describeTimes,
  describeValidity,
  tfrTitle,
  type Tfr,
  type TfrArea,
} from '@preflight/core/tfrs';
import type { Instant } from '@preflight/core/time';
import type { Wording } from '@preflight/core/units';
import { concernsPilots, isTfrActive } from '@preflight/core/verdict';
import { useTranslation } from 'react-i18next';
import { useTheme } from '@assets/theme';
import { Badge } from '@components/common/Badge';
import { Row } from '@components/common/Layout';
import { Txt } from '@components/common/Txt';
import { Entry } from '../Entry';
import { LARGE_TEXT } from '../largeText';
import { Sentence } from '../Sentence';
import { useEvidence } from '../useEvidence';
import { TfrSketch } from './TfrSketch';

interface Props {
  /** Along a route, the areas have no proximity. */
  located: { tfr: Tfr; areas: { area: TfrArea; proximity?: Proximity }[] };
  wording: Wording;
  now: Instant;
  /** The time judged, if it is not now. */
  at?: Instant;
  airport?: Point;
}

/** A row for a flush panel: a TFR by its nearest area. It opens the whole notice. */
export const TfrCard = ({ located: { tfr, areas }, wording, now, at = now, airport }: Props) => {
  const { t } = useTranslation(['briefing', 'timeline']);
  const stacked = useTheme().scale >= LARGE_TEXT;
  const { open, sheet } = useEvidence(wording, now);
  const [nearest] = areas;
  const active = isTfrActive(tfr, at);
  const tone = active && concernsPilots(tfr) ? 'red' : 'grey';
  const sketch = <TfrSketch tfr={tfr} airport={airport} tone={tone} />;
  const facts = nearest
    ? [
        describeHeights(nearest.area, wording),
        describeTimes(nearest.area, wording, now),
        describeBarred(tfr, nearest.area),
      ]
    : [describeValidity(tfr, wording, now), describeBarred(tfr)];
  if (areas.length > 1) facts.push(t('tfrs.moreAreas', { count: areas.length - 1 }));
  if (tfr.extent === 'undrawn') facts.push(t('tfrs.undrawn'));
  return (
    <>
      <Entry testID="tfr" leading={!stacked && sketch} onPress={() => open({ kind: 'tfr', tfr })}>
        {stacked && sketch}
        <Txt weight="medium">{tfrTitle(tfr)}</Txt>
        <Row wrap>
          <Badge
            quiet
            tone={tone}
            label={t(active ? 'tfrs.active' : at > now ? 'timeline:tfrInactive' : 'tfrs.inactive')}
          />
          {nearest?.proximity && (
            <Txt variant="small" weight="bold" ink="title">
              {describeProximity(nearest.proximity)}
            </Txt>
          )}
        </Row>
        <Sentence variant="small" ink="secondary">{`${facts.join('. ')}.`}</Sentence>
      </Entry>
      {sheet}
    </>
  );
};
