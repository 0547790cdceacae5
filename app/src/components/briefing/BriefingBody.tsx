import type { AirportResult } from '@preflight/core/briefing';
import { useCallback, useDeferredValue, useRef, useState } from 'react';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';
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
import { useAfterFirstFrame } from './useAfterFirstFrame';
import { useBriefingView } from './useBriefingView';
import { useJumpPastPanels } from './useJumpPastPanels';
import { VerdictSection, type VerdictControls } from './verdict/VerdictSection';

/** A row and not a header, whose height the list would leave out when it guesses what is in view. */
const PANELS = { key: 'panels', kind: 'panels' } as const;
type PageRow = typeof PANELS | DigestRow;

/** A whole airport briefing, live or saved, for a `Page` that is a list. */
export const BriefingBody = ({
  result,
  ...controls
}: { result: AirportResult } & VerdictControls) => {
  const { refresh, onChooseTime, actions } = controls;
  const { view: latest, sheet } = useBriefingView(result, !refresh);
  // The verdict answers a tap at once, and the panels under it follow.
  const view = useDeferredValue(latest);
  const list = useRef<FlatList<PageRow>>(null);
  const { jump, follow, stopFollowing, onPanelsLayout } = useJumpPastPanels(list);
  const { rows, closures, toggle, setFilter, showClosures } = useDigestRows(view);
  const { colors } = useTheme();
  const wide = useWide();
  const [pulled, setPulled] = useState(false);
  const whole = useAfterFirstFrame();

  const pull = async () => {
    setPulled(true);
    await refresh?.reload();
    setPulled(false);
  };

  const chooseAndShow: ChooseTime = useCallback(
    (at) => {
      onChooseTime?.(at);
      stopFollowing();
      list.current?.scrollToOffset({ offset: 0, animated: false });
    },
    [onChooseTime, stopFollowing]
  );

  const jumpToClosures = () => {
    showClosures();
    jump();
  };

  const verdict = (
    <>
      <VerdictSection view={latest} {...controls} actions={whole && actions} />
      {whole && <ClosuresLink counts={closures} onPress={jumpToClosures} />}
    </>
  );
  const conditions = whole && <ConditionsPanel view={view} />;
  const runways = whole && <RunwayPanel view={view} />;
  const forecast = whole && (
    <ForecastPeriods view={view} onChooseTime={onChooseTime && chooseAndShow} />
  );
  const area = whole && <AreaPanel view={view} />;
  const tfrs = whole && <TfrPanel view={view} />;
  const panels = wide ? (
    <Row top gap="m">
      <Column fill>
        {verdict}
        {forecast}
      </Column>
      <Column fill>
        {conditions}
        {runways}
        {area}
        {tfrs}
      </Column>
    </Row>
  ) : (
    <Column>
      {verdict}
      {conditions}
      {runways}
      {forecast}
      {area}
      {tfrs}
    </Column>
  );

  const renderRow = ({ item }: { item: PageRow }) =>
    item.kind === 'panels' ? (
      <View onLayout={onPanelsLayout} style={styles.panels}>
        {panels}
      </View>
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
        data={whole ? [PANELS, ...rows] : [PANELS]}
        renderItem={renderRow}
        initialNumToRender={8}
        windowSize={7}
        onContentSizeChange={follow}
        onScrollBeginDrag={stopFollowing}
        keyboardShouldPersistTaps="handled"
        ListFooterComponent={
          whole ? (
            <Column>
              <TrendPanel view={view} />
              <BriefingFooter />
            </Column>
          ) : null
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
