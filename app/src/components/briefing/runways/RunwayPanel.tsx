import { summarizeConditions } from '@preflight/core/reports';
import { formatZulu } from '@preflight/core/time';
import { formatLength, formatWindSpeed } from '@preflight/core/units';
import type { RunwaysInWind } from '@preflight/core/verdict';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '@assets/theme';
import { space } from '@assets/tokens';
import { Badge } from '@components/common/Badge';
import { Column, Row } from '@components/common/Layout';
import { Panel } from '@components/common/Panel';
import { Tap } from '@components/common/Tap';
import { Caption, Note, Txt } from '@components/common/Txt';
import { Unfold } from '../Unfold';
import type { BriefingView } from '../useBriefingView';
import { RunwayRose } from './RunwayRose';

const Figure = ({ label, value, note }: { label: string; value: string; note?: string }) => (
  <Column fill gap="none">
    <Caption>{label}</Caption>
    <Txt weight="medium">{value}</Txt>
    {!!note && <Caption>{note}</Caption>}
  </Column>
);

type RunwayState = RunwaysInWind['runways'][number];

const RunwayLine = ({ state, view }: { state: RunwayState; view: BriefingView }) => {
  const { t } = useTranslation(['briefing', 'common', 'timeline']);
  const styles = useStyles();
  const { runway, end, components, best, closed, closedBy, limitedBy } = state;
  const { units } = view.wording;
  const speed = (knots?: number) =>
    knots === undefined ? t('common:missing') : formatWindSpeed(Math.abs(knots), units);
  const { headwindKt, crosswindKt, gustCrosswindKt, side } = components ?? {};
  const sideNote =
    side && crosswindKt !== undefined && crosswindKt >= 0.5 ? t(`runways.${side}`) : '';
  const gustNote =
    gustCrosswindKt && gustCrosswindKt >= 0.5
      ? t('runways.gusts', { speed: speed(gustCrosswindKt) })
      : '';
  const directional = headwindKt !== undefined;
  const facts = [
    directional && runway.ident,
    runway.lengthFt && formatLength(runway.lengthFt, units),
    end.headingEstimated && t('runways.estimated'),
    end.headingDeg === undefined && t('runways.noHeading'),
  ];
  const notams = [...closedBy, ...limitedBy];
  const Body = notams.length > 0 ? Tap : View;
  return (
    <Body
      accessible
      testID={`runway-${runway.ident}`}
      style={styles.line}
      {...(notams.length > 0 && { onPress: () => view.openEvidence({ kind: 'notams', notams }) })}>
      <Column gap="none" style={styles.name}>
        <Row wrap gap="xs">
          <Txt weight="bold" ink="title">
            {directional ? end.ident : runway.ident}
          </Txt>
          {best && <Badge quiet tone="green" label={t('runways.best')} />}
          {state.tooShort && <Badge quiet tone="grey" label={t('timeline:tooShort')} />}
          {closed && <Badge tone="red" label={t('runways.closed')} />}
          {!closed && notams.length > 0 && (
            <Badge quiet tone="amber" label={t('runways.limited')} />
          )}
        </Row>
        <Caption>{facts.filter(Boolean).join(' · ')}</Caption>
      </Column>
      <Row top style={styles.figures}>
        <Figure
          label={t((headwindKt ?? 0) <= -0.5 ? 'runways.tailwind' : 'runways.headwind')}
          value={speed(headwindKt ?? (crosswindKt === 0 ? 0 : undefined))}
        />
        <Figure
          label={t('runways.crosswind')}
          value={[speed(crosswindKt), sideNote].join(' ').trim()}
          note={gustNote}
        />
      </Row>
    </Body>
  );
};

/** What the wind does on each runway: the observed one, or the forecast for a chosen time. */
export const RunwayPanel = memo(({ view }: { view: BriefingView }) => {
  const { t } = useTranslation(['briefing', 'timeline']);
  const styles = useStyles();
  const { briefing, verdict, wording, now, at } = view;
  const { wind, forecast, modeled, stale, stationIcao: source, runways } = verdict.runways;
  const windText = wind
    ? summarizeConditions({ wind }, wording)
    : t(forecast ? 'timeline:noForecastWind' : 'runways.noWind');
  const standsOut = ({ best, closed, limitedBy }: RunwayState, index: number) =>
    index === 0 || best || closed || limitedBy.length > 0;
  const line = (state: RunwayState, index: number) => (
    <RunwayLine key={index} state={state} view={view} />
  );
  return (
    <Panel
      flush
      testID="runways"
      title={t('runways.title')}
      aside={
        forecast ? (
          <Note>
            {t(modeled ? 'timeline:modelWind' : 'timeline:forecastWind', {
              time: formatZulu(at, now),
            })}
          </Note>
        ) : (
          stale && (
            <Txt variant="small" ink="red">
              {t('stale')}
            </Txt>
          )
        )
      }>
      <Column gap="none" style={styles.picture}>
        <Txt weight="medium" centred>
          {source && wind ? t('runways.windAt', { wind: windText, id: source }) : windText}
        </Txt>
        {runways.length === 0 && (
          <Caption centred>{t('runways.none', { id: briefing.airport.id })}</Caption>
        )}
      </Column>
      {runways.filter(standsOut).map(line)}
      {runways.length > 0 && (
        <Unfold label={t(runways.every(standsOut) ? 'runways.drawing' : 'runways.all')}>
          {runways.filter((state, index) => !standsOut(state, index)).map(line)}
          <Column gap="none" style={styles.picture}>
            <RunwayRose runways={runways} wind={wind} />
            <Caption centred>{t('runways.schematic')}</Caption>
          </Column>
        </Unfold>
      )}
    </Panel>
  );
});

const useStyles = themedStyles(({ colors, scale }) => ({
  picture: { alignItems: 'center', padding: space.m },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 120 * scale },
  figures: { flexShrink: 1, flexBasis: 164 * scale },
}));
