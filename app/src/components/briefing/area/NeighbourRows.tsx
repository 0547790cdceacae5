import { flightCategory } from '@preflight/core/reports';
import { hazardsOf, isStale, whereText } from '@preflight/core/verdict';
import { useTranslation } from 'react-i18next';
import { Badge } from '@components/common/Badge';
import { CategoryBadge } from '@components/common/CategoryBadge';
import { ListRow } from '@components/common/ListRow';
import { Unfold } from '../Unfold';
import type { BriefingView } from '../useBriefingView';

const SHOWN_AT_FIRST = 3;

/** Rows for a flush panel: the stations around the field, nearest first. Each opens its METAR. */
export const NeighbourRows = ({ view }: { view: BriefingView }) => {
  const { t } = useTranslation(['area', 'briefing']);
  const { briefing, now, ageOf, openEvidence } = view;
  const rows = briefing.neighbours.flatMap((neighbour) => {
    const { stationIcao, name, metar } = neighbour;
    if (!metar) return [];
    const age = metar.observedAt !== undefined && ageOf(metar.observedAt);
    // A category alone would show a station under a storm as plain VFR.
    const [hazard] = hazardsOf({ report: metar, conditions: metar.conditions });
    return (
      <ListRow
        key={stationIcao}
        testID="neighbour"
        title={stationIcao}
        detail={[hazard?.name, whereText(neighbour), age].filter(Boolean).join(' · ')}
        aside={
          isStale(metar, now) ? (
            <Badge quiet tone="grey" label={t('briefing:stale')} />
          ) : (
            <CategoryBadge category={flightCategory(metar.conditions).category} />
          )
        }
        onPress={() => openEvidence({ kind: 'report', report: metar }, name)}
      />
    );
  });
  const folded = rows.length > SHOWN_AT_FIRST + 1 ? rows.splice(SHOWN_AT_FIRST) : [];
  return (
    <>
      {rows}
      {folded.length > 0 && (
        <Unfold label={t('moreStations', { count: folded.length })}>{folded}</Unfold>
      )}
    </>
  );
};
