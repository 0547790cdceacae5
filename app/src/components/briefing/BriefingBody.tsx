import type { AirportResult } from '@preflight/core/briefing';
import { useCallback, useDeferredValue, useEffect, useRef, useState, type ReactNode } from 'react';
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
import { HoursAhead } from './reports/HoursAhead';
import { RunwayPanel } from './runways/RunwayPanel';
import { ChosenTimeBar } from './time/ChosenTimeBar';
import type { ChooseTime } from './time/useChosenTime';
import { TrendPanel } from './trend/TrendPanel';
import { useBriefingView } from './useBriefingView';
import { ReasonsPanel } from './verdict/ReasonList';
import { VerdictSection, type VerdictControls } from './verdict/VerdictSection';

/** A row, as the list leaves a header's height out of its guesses. */
const TOP = { key: 'top', kind: 'top' } as const;
type PageRow = typeof TOP | DigestRow;

interface Props extends VerdictControls {
  result: AirportResult;
  /** Under the weather: what can be done with this briefing. */
  actions?: ReactNode;
  /** The ids of the notices that the pilot has not seen before. */
  newNotams?: string[];
}

/** A whole airport briefing, live or saved, for a `Page` that is a list. */
export const BriefingBody = ({ result, actions, newNotams, ...controls }: Props) => {
  const { refresh, onChooseTime } = controls;
  const { view: latest, sheet } = useBriefingView(result, !refresh);
  // The verdict answers a tap at once, and the panels under it follow.
  const view = useDeferredValue(latest);
  // Not a transition, which each change of the store would start again.
  const [isWhole, setWhole] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setWhole(true));
    return () => cancelAnimationFrame(frame);
  }, []);
  const list = useRef<FlatList<PageRow>>(null);
  const { rows, closures, toggle, setFilter, showClosures } = useDigestRows(view, newNotams);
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
    list.current?.scrollToIndex({ index: 1, animated: false });
  };

  const top = (
    <Columns top gap="m" style={styles.top}>
      <Column fill={wide}>
        <VerdictSection view={latest} {...controls} />
        <ClosuresLink counts={closures} onPress={jumpToClosures} />
      </Column>
      <Column fill={wide}>
        {isWhole && (
          <>
            <ConditionsPanel view={view} />
            <HoursAhead view={view} onChooseTime={onChooseTime && chooseAndShow} />
            {latest.verdict.goNoGo !== 'GO' && <ReasonsPanel notes view={latest} />}
            {actions}
          </>
        )}
      </Column>
    </Columns>
  );
  const rest = (
    <Column style={styles.rest}>
      <Columns top gap="m">
        <Column fill={wide}>
          <TfrPanel view={view} />
          <AreaPanel view={view} />
        </Column>
        <Column fill={wide}>
          <RunwayPanel view={view} />
          <TrendPanel view={view} />
        </Column>
      </Columns>
      <BriefingFooter />
    </Column>
  );
  const renderRow = ({ item }: { item: PageRow }) =>
    item.kind === 'top' ? (
      top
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
        data={isWhole ? [TOP, ...rows] : [TOP]}
        renderItem={renderRow}
        initialNumToRender={2}
        windowSize={7}
        onScrollToIndexFailed={() => list.current?.scrollToEnd({ animated: false })}
        keyboardShouldPersistTaps="handled"
        ListFooterComponent={isWhole ? rest : null}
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
  top: { marginBottom: space.m },
  rest: { marginTop: space.m, marginBottom: space.l },
  wide: { maxWidth: 2 * COLUMN_WIDTH },
});
