import { LIMITS, sourceIn, trendOf, type TrendName } from '@preflight/core/verdict';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@assets/tokens';
import { Panel } from '@components/common/Panel';
import { Pills } from '@components/common/Pills';
import { Caption, Txt } from '@components/common/Txt';
import { later } from '@platform/later';
import { TREND_VIEWS, trendViewChosen } from '@store/briefing';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import type { BriefingView } from '../useBriefingView';
import { TrendTable } from './TrendTable';

const TrendChart = later('TrendChart');
const NAMES: TrendName[] = ['ceiling', 'visibility', 'wind'];

export const TrendPanel = memo(({ view }: { view: BriefingView }) => {
  const { t } = useTranslation(['briefing', 'common']);
  const dispatch = useAppDispatch();
  const shownAs = useAppSelector((state) => state.briefing.trendView);
  const [name, setName] = useState<TrendName>('ceiling');
  const { briefing, wording, now } = view;
  const { minimums } = view.request;
  const trend = trendOf(briefing, now);
  if (!briefing.issuesMetar) return null;
  if (trend.points.length === 0) {
    const wasRead = sourceIn(briefing, 'metar').status?.ok;
    return (
      <Panel title={t('trend.title')} testID="trend">
        <Txt ink="secondary">{`${t('common:missing')} ${t(wasRead ? 'trend.empty' : 'trend.notReached')}`}</Txt>
      </Panel>
    );
  }

  const views = (
    <View style={styles.views}>
      <Pills
        label={t('trend.view')}
        choices={TREND_VIEWS}
        value={shownAs}
        onChange={(choice) => dispatch(trendViewChosen(choice))}
        nameOf={(choice) => t(`trend.${choice}`)}
      />
    </View>
  );
  return (
    <Panel title={t('trend.title')} aside={views} testID="trend">
      <Pills
        label={t('trend.measure')}
        choices={NAMES}
        value={name}
        onChange={setName}
        nameOf={(choice) => LIMITS[choice].label}
      />
      {shownAs === 'chart' ? (
        <TrendChart trend={trend} name={name} minimums={minimums} units={wording.units} />
      ) : (
        <TrendTable trend={trend} name={name} view={view} />
      )}
      <Caption>{t('trend.gaps')}</Caption>
    </Panel>
  );
});

const styles = StyleSheet.create({ views: { maxWidth: '100%', paddingVertical: space.xs } });
