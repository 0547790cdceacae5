import type { RouteResult } from '@preflight/core/briefing';
import { describeTimeAndFuel, RANKING_NOTE, vfrText } from '@preflight/core/planning';
import { formatHeight } from '@preflight/core/units';
import { useTranslation } from 'react-i18next';
import { themedStyles } from '@assets/theme';
import { space } from '@assets/tokens';
import { Badge } from '@components/common/Badge';
import { Button } from '@components/common/Button';
import { Column, Row } from '@components/common/Layout';
import { Panel } from '@components/common/Panel';
import { Strip } from '@components/common/Strip';
import { Tap } from '@components/common/Tap';
import { Note, Txt } from '@components/common/Txt';

interface Props {
  result: RouteResult;
  onChoose?: (altitudeFt: number) => void;
}

export const AltitudesPanel = ({ result: { snapshot, briefing, wording }, onChoose }: Props) => {
  const { options, bestFt, caveats } = briefing.altitudes;
  const { t } = useTranslation('planning');
  const styles = useStyles();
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
      {options.map(({ altitudeFt, rank, total, skipped, oxygen, vfr }) => {
        const { time, fuel } = describeTimeAndFuel(total, wording.units);
        const isBest = altitudeFt === bestFt;
        const standing = isBest
          ? t('altitudes.best')
          : rank
            ? t('altitudes.rank', { rank })
            : t('altitudes.skipped');
        const marked = (ft: number, text: string) =>
          ft === snapshot.route.altitudeFt ? `${text} · ${t('altitudes.planned')}` : text;
        const Body = rank && onChoose ? Tap : Column;
        return (
          <Row
            key={altitudeFt}
            wrap
            spread
            gap="none"
            testID={`altitude-${altitudeFt}`}
            style={styles.row}>
            <Body
              style={styles.body}
              {...(rank && onChoose && { onPress: () => onChoose(altitudeFt) })}>
              <Row wrap>
                <Txt weight="medium">
                  {marked(altitudeFt, formatHeight(altitudeFt, wording.units))}
                </Txt>
                <Badge
                  label={standing}
                  quiet={!isBest}
                  tone={isBest ? 'green' : rank ? 'blue' : 'grey'}
                />
              </Row>
              <Note>
                {rank ? [time, fuel, oxygen].filter(Boolean).join(' · ') : `${skipped.join('. ')}.`}
              </Note>
            </Body>
            <Row wrap gap="none" style={styles.offers}>
              {vfr.map((offer) => {
                const label = marked(offer.altitudeFt, vfrText(offer, wording.units));
                return onChoose ? (
                  <Button
                    key={label}
                    kind="link"
                    label={label}
                    onPress={() => onChoose(offer.altitudeFt)}
                  />
                ) : (
                  <Note key={label} style={styles.offer}>
                    {label}
                  </Note>
                );
              })}
            </Row>
          </Row>
        );
      })}
    </Panel>
  );
};

const useStyles = themedStyles(({ colors, scale }) => ({
  row: {
    paddingLeft: space.l,
    paddingRight: space.s,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  offers: { maxWidth: '100%' },
  offer: { padding: space.s },
  body: { flexGrow: 1, flexBasis: 160 * scale, maxWidth: '100%', gap: 0, paddingVertical: space.m },
}));
