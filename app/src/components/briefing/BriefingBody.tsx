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
import { useBriefingView } from './useBriefingView';
import { useJumpPastHeader } from './useJumpPastHeader';
import { useStagedDrawing } from './useStagedDrawing';
import { VerdictSection, type VerdictControls } from './verdict/VerdictSection';

/** A whole airport briefing, live or saved, for a `Page` that is a list. */
export const BriefingBody = ({
  result,
  ...controls
}: { result: AirportResult } & VerdictControls) => {
  const { refresh, onChooseTime, actions } = controls;
  const { view: latest, sheet } = useBriefingView(result, !refresh);
  // The verdict answers a tap at once, and the panels under it follow.
  const view = useDeferredValue(latest);
  const list = useRef<FlatList<DigestRow>>(null);
  const { jump, follow, stopFollowing, onHeaderLayout } = useJumpPastHeader(list);
  const { rows, closures, toggle, setFilter, showClosures } = useDigestRows(view);
  const { colors } = useTheme();
  const wide = useWide();
  const [pulled, setPulled] = useState(false);
  // The verdict, then the actions and conditions that fill the screen, then all that is below the fold.
  const stage = useStagedDrawing(2);
  const whole = stage === 2;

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

  const renderRow = useCallback(
    ({ item }: { item: DigestRow }) => (
      <DigestRowView row={item} view={view} onToggle={toggle} onFilter={setFilter} />
    ),
    [view, toggle, setFilter]
  );

  const verdict = (
    <>
      <VerdictSection view={latest} {...controls} actions={stage > 0 && actions} />
      {stage > 0 && <ClosuresLink counts={closures} onPress={jumpToClosures} />}
    </>
  );
  const conditions = stage > 0 && <ConditionsPanel view={view} />;
  const runways = whole && <RunwayPanel view={view} />;
  const forecast = whole && (
    <ForecastPeriods view={view} onChooseTime={onChooseTime && chooseAndShow} />
  );
  const area = whole && <AreaPanel view={view} />;
  const tfrs = whole && <TfrPanel view={view} />;
  const header = wide ? (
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

  return (
    <>
      {!!latest.planned && onChooseTime && (
        <ChosenTimeBar time={latest.planned} onNow={() => onChooseTime(undefined)} />
      )}
      <FlatList
        ref={list}
        testID="briefing"
        data={whole ? rows : []}
        renderItem={renderRow}
        initialNumToRender={20}
        windowSize={7}
        onContentSizeChange={follow}
        onScrollBeginDrag={stopFollowing}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={<View onLayout={onHeaderLayout}>{header}</View>}
        ListHeaderComponentStyle={styles.header}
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
  header: { marginBottom: space.m },
  footer: { marginTop: space.m, marginBottom: space.l },
  wide: { maxWidth: 2 * COLUMN_WIDTH },
});
