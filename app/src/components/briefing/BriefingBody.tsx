import type { AirportResult } from '@preflight/core/briefing';
import { useCallback, useDeferredValue, useRef, useState } from 'react';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';
import { useTheme } from '@assets/theme';
import { COLUMN_WIDTH, space } from '@assets/tokens';
import { Column, Row } from '@components/common/Layout';
import { pageStyles } from '@components/common/Page';
import { useWide } from '@device/useWide';
import { AreaPanel } from './area/AreaPanel';
import { BriefingFooter } from './BriefingFooter';
import { ClosuresLink } from './notices/ClosuresLink';
import { DigestRowView } from './notices/NotamRows';
import { TfrPanel } from './notices/TfrPanel';
import { useDigestRows, type DigestRow } from './notices/useDigestRows';
import { ConditionsPanel } from './reports/ConditionsPanel';
import { ForecastPeriods } from './reports/ForecastPeriods';
import { RunwayPanel } from './runways/RunwayPanel';
import { ChosenTimeBar } from './time/ChosenTimeBar';
import type { ChooseTime } from './time/useChosenTime';
import { TrendPanel } from './trend/TrendPanel';
import { useBriefingView } from './useBriefingView';
import { VerdictSection, type VerdictControls } from './verdict/VerdictSection';

/** Rows and not a header, whose height the list would leave out when it guesses what is in view. */
const VERDICT = { key: 'verdict', kind: 'verdict' } as const;
const WEATHER = { key: 'weather', kind: 'weather' } as const;
type PageRow = typeof VERDICT | typeof WEATHER | DigestRow;

/** A whole airport briefing, live or saved, for a `Page` that is a list. */
export const BriefingBody = ({
  result,
  ...controls
}: { result: AirportResult } & VerdictControls) => {
  const { refresh, onChooseTime } = controls;
  const { view: latest, sheet } = useBriefingView(result, !refresh);
  // The verdict answers a tap at once, and the panels under it follow.
  const view = useDeferredValue(latest);
  const list = useRef<FlatList<PageRow>>(null);
  const { rows, closures, toggle, setFilter, showClosures } = useDigestRows(view);
  const { colors } = useTheme();
  const wide = useWide();
  const [pulled, setPulled] = useState(false);
  const Columns = wide ? Row : Column;

  const pull = async () => {
    setPulled(true);
    await refresh?.reload();
    setPulled(false);
  };

  const chooseAndShow: ChooseTime = useCallback(
    (at) => {
      onChooseTime?.(at);
      list.current?.scrollToOffset({ offset: 0, animated: false });
    },
    [onChooseTime]
  );

  const jumpToClosures = () => {
    showClosures();
    list.current?.scrollToIndex({ index: 2, animated: false });
  };

  const renderRow = ({ item }: { item: PageRow }) =>
    item.kind === 'verdict' ? (
      <Column style={styles.panels}>
        <VerdictSection view={latest} {...controls} />
        <ClosuresLink counts={closures} onPress={jumpToClosures} />
      </Column>
    ) : item.kind === 'weather' ? (
      <Columns top gap="m" style={styles.panels}>
        <Column fill={wide}>
          <ConditionsPanel view={view} />
          <RunwayPanel view={view} />
        </Column>
        <Column fill={wide}>
          <ForecastPeriods view={view} onChooseTime={onChooseTime && chooseAndShow} />
          <AreaPanel view={view} />
          <TfrPanel view={view} />
        </Column>
      </Columns>
    ) : (
      <DigestRowView row={item} view={view} onToggle={toggle} onFilter={setFilter} />
    );

  return (
    <>
      {!!latest.planned && onChooseTime && (
        <ChosenTimeBar time={latest.planned} onNow={() => onChooseTime(undefined)} />
      )}
      <FlatList
        ref={list}
        testID="briefing"
        data={[VERDICT, WEATHER, ...rows]}
        renderItem={renderRow}
        initialNumToRender={8}
        windowSize={7}
        onScrollToIndexFailed={() => list.current?.scrollToEnd({ animated: false })}
        keyboardShouldPersistTaps="handled"
        ListFooterComponent={
          <Column>
            <TrendPanel view={view} />
            <BriefingFooter />
          </Column>
        }
        ListFooterComponentStyle={styles.footer}
        contentContainerStyle={[pageStyles.column, wide && styles.wide]}
        refreshControl={
          refresh && (
            <RefreshControl refreshing={pulled} onRefresh={pull} tintColor={colors.title} />
          )
        }
      />
      {sheet}
    </>
  );
};

const styles = StyleSheet.create({
  panels: { marginBottom: space.m },
  footer: { marginTop: space.m, marginBottom: space.l },
  wide: { maxWidth: 2 * COLUMN_WIDTH },
});
