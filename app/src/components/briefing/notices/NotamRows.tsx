import { digest, groupByType, headline, type Notam, type NotamType } from '@preflight/core/notams';
import { withPilotUnits } from '@preflight/core/units';
import { NOTAM_TYPE_NAMES } from '@preflight/core/verdict';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo, useCallback, useContext, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '@assets/theme';
import { radius, space } from '@assets/tokens';
import { Badge } from '@components/common/Badge';
import { Glyph } from '@components/common/Glyph';
import { Row } from '@components/common/Layout';
import { Panel } from '@components/common/Panel';
import { Tap } from '@components/common/Tap';
import { Note, Txt } from '@components/common/Txt';
import { Entry } from '../Entry';
import { NothingListed } from '../NothingListed';
import { Sentence } from '../Sentence';
import type { BriefingView } from '../useBriefingView';
import { NewNotams } from '../useChanges';
import { NotamStanding } from './NotamStanding';

const OPEN_AT_FIRST: NotamType[] = ['CLOSURE', 'RESTRICTION'];

/** The digest is cut into rows, so that the briefing's list draws only those in view. */
export type DigestRow = { key: string; last?: boolean } & (
  | { kind: 'title'; count: number }
  | { kind: 'group'; type: NotamType; count: number; open: boolean }
  | { kind: 'notam'; notam: Notam; isNew: boolean }
);

export function useDigestRows({ briefing, at }: BriefingView) {
  const [openTypes, setOpenTypes] = useState(OPEN_AT_FIRST);
  const toggle = useCallback(
    (type: NotamType) =>
      setOpenTypes((types) =>
        types.includes(type) ? types.filter((one) => one !== type) : [...types, type]
      ),
    []
  );
  const notams = useMemo(() => digest(briefing.notams, at), [briefing, at]);
  const newIds = useContext(NewNotams);
  const rows = useMemo(() => {
    const all: DigestRow[] = [{ key: 'title', kind: 'title', count: notams.length }];
    for (const { type, notams: members } of groupByType(notams)) {
      const open = openTypes.includes(type);
      all.push({ key: type, kind: 'group', type, count: members.length, open });
      members.forEach((notam, index) => {
        // A new notice shows though its group is folded.
        const isNew = newIds.includes(notam.id);
        if (open || isNew) all.push({ key: `${type} ${index}`, kind: 'notam', notam, isNew });
      });
    }
    all[all.length - 1]!.last = true;
    return all;
  }, [notams, openTypes, newIds]);
  return { rows, toggle };
}

interface Props {
  row: DigestRow;
  view: BriefingView;
  onToggle: (type: NotamType) => void;
}

export const DigestRowView = memo(({ row, view, onToggle }: Props) => {
  const { t } = useTranslation('briefing');
  const styles = useStyles();
  const { briefing, wording, at, openEvidence } = view;

  if (row.kind === 'title') {
    const count = row.count > 0 && <Note>{row.count}</Note>;
    return (
      <Panel
        flush
        title={t('notams.title')}
        aside={count}
        style={!row.last && styles.top}
        testID="notams">
        {row.last && <NothingListed briefing={briefing} source="notam" />}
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
          <Sentence>
            {withPilotUnits(headline(row.notam, wording, at, briefing.airport), wording.units)}
          </Sentence>
          <NotamStanding notam={row.notam} now={at} place={briefing.airport} />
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
