import { flightCategory, summarizeConditions } from '@preflight/core/reports';
import { hazardsOf, isStale, whereText, type Neighbour } from '@preflight/core/verdict';
import { useTranslation } from 'react-i18next';
import { CategoryBadge } from '@components/common/CategoryBadge';
import { Row } from '@components/common/Layout';
import { Note, Txt } from '@components/common/Txt';
import { Entry } from '../Entry';
import { RawText } from '../reports/RawText';
import { Sentence } from '../Sentence';
import { FirstFew } from '../Unfold';
import type { BriefingView } from '../useBriefingView';

interface Props {
  view: BriefingView;
  neighbour: Neighbour;
  raw?: boolean;
}

/** Another station's ceiling and visibility, under its name. It opens the METAR. */
export const NeighbourRow = ({ view, neighbour, raw }: Props) => {
  const { wording, now, ageOf, openEvidence } = view;
  const { stationIcao, name, metar } = neighbour;
  if (!metar) return null;
  const { conditions, observedAt } = metar;
  const { sky, visibility } = conditions;
  // A category alone would show a station under a storm as plain VFR.
  const [hazard] = hazardsOf({ report: metar, conditions });
  const where = [whereText(neighbour), observedAt !== undefined && ageOf(observedAt)];
  const weather = [hazard?.name, summarizeConditions({ sky, visibility }, wording)];
  return (
    <Entry
      dense
      testID="neighbour"
      onPress={() => openEvidence({ kind: 'report', report: metar }, name)}>
      <Row wrap spread>
        <Txt weight="bold" ink="title">
          {stationIcao} <Note>{where.filter(Boolean).join(' · ')}</Note>
        </Txt>
        <CategoryBadge stale={isStale(metar, now)} category={flightCategory(conditions).category} />
      </Row>
      <Sentence variant="small">{weather.filter(Boolean).join('. ')}</Sentence>
      {raw && <RawText text={metar.raw} testID="raw-metar" />}
    </Entry>
  );
};

/** Rows for a flush panel: the stations that are not among the conditions already, nearest first. */
export const NeighbourRows = ({ view }: { view: BriefingView }) => {
  const { t } = useTranslation('area');
  const shown = view.verdict.observations.map(({ report }) => report);
  const rows = view.briefing.neighbours
    .filter(({ metar }) => metar && !shown.includes(metar))
    .map((one) => <NeighbourRow key={one.stationIcao} view={view} neighbour={one} />);
  return <FirstFew rows={rows} label={(count) => t('moreStations', { count })} />;
};
