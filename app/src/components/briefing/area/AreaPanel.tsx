import { flightCategory } from '@preflight/core/reports';
import { formatDistance } from '@preflight/core/units';
import { advisoriesNote, isStale, NEIGHBOUR_NM } from '@preflight/core/verdict';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { themedStyles } from '@assets/theme';
import { space } from '@assets/tokens';
import { Column, Row } from '@components/common/Layout';
import { Panel } from '@components/common/Panel';
import { Caption } from '@components/common/Txt';
import type { BriefingView } from '../useBriefingView';
import { AreaSketch } from './AreaSketch';
import { EncounterRows } from './EncounterRows';
import { NeighbourRows } from './NeighbourRows';

/** What is around the field: advisories, pilot reports and the other stations. */
export const AreaPanel = memo(({ view }: { view: BriefingView }) => {
  const { t } = useTranslation('area');
  const styles = useStyles();
  const { briefing, verdict, wording, now } = view;
  const { encounters } = verdict;
  const stations = briefing.neighbours.flatMap(({ position, metar }) => {
    if (!position || !metar) return [];
    // On a drawing, an old category would pass for a current one.
    const { category } = flightCategory(isStale(metar, now) ? {} : metar.conditions);
    return { ...position, category };
  });
  const hasAreas = encounters.some(({ report }) => report.kind !== 'pirep');
  const hasPireps = encounters.some(({ report }) => report.kind === 'pirep');

  return (
    <Panel flush title={t('title')} testID="area">
      {encounters.length + stations.length > 0 && (
        <Row wrap gap="m" style={styles.picture}>
          <AreaSketch airport={briefing.airport} encounters={encounters} stations={stations} />
          <Column gap="xs" style={styles.key} aria-hidden>
            <Caption>
              {t('key.range', { range: formatDistance(NEIGHBOUR_NM), id: briefing.airport.id })}
            </Caption>
            {stations.length > 0 && <Caption>{t('key.stations')}</Caption>}
            {hasAreas && <Caption>{t('key.areas')}</Caption>}
            {hasPireps && <Caption>{t('key.pireps')}</Caption>}
          </Column>
        </Row>
      )}
      <EncounterRows
        encounters={encounters}
        note={advisoriesNote(briefing.sources, encounters)}
        wording={wording}
        now={now}
      />
      <NeighbourRows view={view} />
    </Panel>
  );
});

const useStyles = themedStyles(({ colors, scale }) => ({
  picture: {
    justifyContent: 'center',
    padding: space.m,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  key: { flexGrow: 1, flexBasis: 120 * scale, maxWidth: '100%' },
}));
