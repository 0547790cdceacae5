import { closesRunwayOrAirport, headline, type NotamType } from '@preflight/core/notams';
import { withPilotUnits } from '@preflight/core/units';
import { isMarkedRead, NOTAM_TYPE_NAMES } from '@preflight/core/verdict';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '@assets/theme';
import { radius, space } from '@assets/tokens';
import { Badge } from '@components/common/Badge';
import { Glyph } from '@components/common/Glyph';
import { Column, Row } from '@components/common/Layout';
import { Panel } from '@components/common/Panel';
import { Pills } from '@components/common/Pills';
import { Tap } from '@components/common/Tap';
import { Note, Txt } from '@components/common/Txt';
import { Entry } from '../Entry';
import { NothingListed } from '../NothingListed';
import { Sentence } from '../Sentence';
import type { BriefingView } from '../useBriefingView';
import { NotamStanding } from './NotamStanding';
import { FILTERS, type DigestFilter, type DigestRow } from './useDigestRows';

interface Props {
  row: DigestRow;
  view: BriefingView;
  onToggle: (type: NotamType) => void;
  onFilter: (filter: DigestFilter) => void;
}

export const DigestRowView = memo(({ row, view, onToggle, onFilter }: Props) => {
  const { t } = useTranslation(['briefing', 'notices']);
  const styles = useStyles();
  const { briefing, wording, at, openEvidence } = view;

  if (row.kind === 'title') {
    const { counts, filter } = row;
    const count = counts.all > 0 && <Note>{counts.all}</Note>;
    return (
      <Panel
        flush
        title={t('notams.title')}
        aside={count}
        style={!row.last && styles.top}
        testID="notams">
        {counts.all === 0 && <NothingListed briefing={briefing} source="notam" />}
        {counts.upcoming > 0 && (
          <Column padded>
            <Pills
              label={t('notices:show')}
              choices={FILTERS}
              value={filter}
              onChange={onFilter}
              nameOf={(choice) => t(`notices:filter.${choice}`, { count: counts[choice] })}
            />
          </Column>
        )}
      </Panel>
    );
  }

  return (
    <View style={[styles.row, row.last && styles.last]}>
      {row.kind === 'group' ? (
        <Tap
          row
          testID={`notam-group-${row.type}`}
          aria-expanded={row.open}
          onPress={() => onToggle(row.type)}
          style={styles.group}>
          <Txt weight="bold" ink="title" fill>
            {NOTAM_TYPE_NAMES[row.type]}
          </Txt>
          <Badge
            quiet
            label={String(row.count)}
            tone={row.type === 'CLOSURE' ? 'red' : row.type === 'RESTRICTION' ? 'amber' : 'grey'}
          />
          <Glyph icon={row.open ? ChevronUp : ChevronDown} ink="secondary" size={18} />
        </Tap>
      ) : (
        <Entry testID="notam" onPress={() => openEvidence({ kind: 'notams', notams: [row.notam] })}>
          {row.isNew && (
            <Row>
              <Badge tone="notice" label={t('notams.new')} />
            </Row>
          )}
          <Sentence weight={closesRunwayOrAirport(row.notam) ? 'bold' : undefined}>
            {withPilotUnits(headline(row.notam, wording, at, briefing.airport), wording.units)}
          </Sentence>
          <NotamStanding
            notam={row.notam}
            now={at}
            place={briefing.airport}
            isRead={isMarkedRead(row.notam, view.request)}
          />
        </Entry>
      )}
    </View>
  );
});

const useStyles = themedStyles(({ colors, highContrast }) => ({
  top: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0, borderBottomWidth: 0 },
  row: {
    backgroundColor: colors.panel,
    borderLeftWidth: highContrast ? 1 : 0,
    borderRightWidth: highContrast ? 1 : 0,
    borderColor: colors.border,
  },
  last: {
    overflow: 'hidden',
    borderBottomLeftRadius: radius.panel,
    borderBottomRightRadius: radius.panel,
  },
  group: {
    gap: space.s,
    paddingLeft: space.l,
    paddingRight: space.m,
    paddingVertical: space.m,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
}));
