import type { RouteResult } from '@preflight/core/briefing';
import { describeTimeAndFuel, RANKING_NOTE } from '@preflight/core/planning';
import { formatHeight } from '@preflight/core/units';
import { useTranslation } from 'react-i18next';
import { Badge } from '@components/common/Badge';
import { Column } from '@components/common/Layout';
import { ListRow } from '@components/common/ListRow';
import { Panel } from '@components/common/Panel';
import { Strip } from '@components/common/Strip';
import { Note } from '@components/common/Txt';

interface Props {
  result: RouteResult;
  onChoose?: (altitudeFt: number) => void;
}

export const AltitudesPanel = ({ result: { snapshot, briefing, wording }, onChoose }: Props) => {
  const { options, bestFt, caveats } = briefing.altitudes;
  const { t } = useTranslation('planning');
  return (
    <Panel flush title={t('altitudes.title')}>
      <Column padded>
        {caveats.map((caveat) => (
          <Strip key={caveat} tone="amber" text={caveat} />
        ))}
        <Note>
          {RANKING_NOTE}
          {onChoose && ` ${t('altitudes.tap')}`}
        </Note>
      </Column>
      {options.map(({ altitudeFt, rank, total, skipped }) => {
        const { time, fuel } = describeTimeAndFuel(total);
        const isBest = altitudeFt === bestFt;
        const standing = isBest
          ? t('altitudes.best')
          : rank
            ? t('altitudes.rank', { rank })
            : t('altitudes.skipped');
        const planned =
          altitudeFt === snapshot.route.altitudeFt ? ` · ${t('altitudes.planned')}` : '';
        return (
          <ListRow
            key={altitudeFt}
            testID={`altitude-${altitudeFt}`}
            title={formatHeight(altitudeFt, wording.units) + planned}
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
