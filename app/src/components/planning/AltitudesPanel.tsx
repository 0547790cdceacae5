import {
  describeTimeAndFuel,
  RANKING_NOTE,
  type AltitudeComparison,
} from '@preflight/core/planning';
import { formatHeight, type Units } from '@preflight/core/units';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '@assets/tokens';
import { Badge } from '@components/common/Badge';
import { Column } from '@components/common/Layout';
import { ListRow } from '@components/common/ListRow';
import { Panel } from '@components/common/Panel';
import { Strip } from '@components/common/Strip';
import { Txt } from '@components/common/Txt';

interface Props {
  altitudes: AltitudeComparison;
  plannedFt: number;
  units: Units;
  onChoose?: (altitudeFt: number) => void;
}

export const AltitudesPanel = ({
  altitudes: { options, bestFt, caveats },
  plannedFt,
  units,
  onChoose,
}: Props) => {
  const { t } = useTranslation('planning');
  return (
    <Panel flush title={t('altitudes.title')}>
      <Column style={styles.notes}>
        {caveats.map((caveat) => (
          <Strip key={caveat} tone="amber" text={caveat} />
        ))}
        <Txt variant="small" ink="secondary">
          {RANKING_NOTE}
          {onChoose && ` ${t('altitudes.tap')}`}
        </Txt>
      </Column>
      {options.map(({ altitudeFt, rank, total, skipped }) => {
        const { time, fuel } = describeTimeAndFuel(total);
        const isBest = altitudeFt === bestFt;
        const standing = isBest
          ? t('altitudes.best')
          : rank
            ? t('altitudes.rank', { rank })
            : t('altitudes.skipped');
        const planned = altitudeFt === plannedFt ? ` · ${t('altitudes.planned')}` : '';
        return (
          <ListRow
            key={altitudeFt}
            testID={`altitude-${altitudeFt}`}
            title={formatHeight(altitudeFt, units) + planned}
            detail={rank ? `${time} · ${fuel}` : `${skipped.join('. ')}.`}
            aside={
              <Badge
                label={standing}
                quiet={!isBest}
                tone={isBest ? 'green' : rank ? 'blue' : 'grey'}
              />
            }
            onPress={rank && onChoose ? () => onChoose(altitudeFt) : undefined}
          />
        );
      })}
    </Panel>
  );
};

const styles = StyleSheet.create({ notes: { padding: space.l } });
