import { useDeferredValue, useState } from 'react';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';
import { useTheme } from '@assets/theme';
import { COLUMN_WIDTH, space } from '@assets/tokens';
import { Column, Row } from '@components/common/Layout';
import { pageStyles } from '@components/common/Page';
import { useWide } from '@device/useWide';
import { BriefingFooter } from './BriefingFooter';
import { DigestRowView, useDigestRows } from './notices/NotamRows';
import { TfrPanel } from './notices/TfrPanel';
import { ConditionsPanel } from './reports/ConditionsPanel';
import { ForecastPeriods } from './reports/ForecastPeriods';
import { RunwayPanel } from './runways/RunwayPanel';
import { TrendPanel } from './trend/TrendPanel';
import { useBriefingView, type BriefingInputs } from './useBriefingView';
import { VerdictSection, type VerdictControls } from './verdict/VerdictSection';

/** A whole airport briefing, live or saved, for a `Page` that is a list. */
export const BriefingBody = (props: BriefingInputs & VerdictControls) => {
  const { snapshot, minimums, now, offline, ...controls } = props;
  const { view, sheet } = useBriefingView({ snapshot, minimums, now, offline });
  const { rows, toggle } = useDigestRows(view);
  const { colors } = useTheme();
  const wide = useWide();
  const [pulled, setPulled] = useState(false);
  // The verdict is drawn first, and what is below the fold straight after.
  const whole = useDeferredValue(true, false);

  const { refresh } = controls;
  const pull = async () => {
    setPulled(true);
    await refresh?.reload();
    setPulled(false);
  };

  const verdict = <VerdictSection view={view} {...controls} />;
  const [conditions, runways, forecast, tfrs] = [
    ConditionsPanel,
    RunwayPanel,
    ForecastPeriods,
    TfrPanel,
  ].map((Section, index) => whole && <Section key={index} view={view} />);
  const header = wide ? (
    <Column>
      <Row top gap="m">
        <Column fill>
          {verdict}
          {forecast}
        </Column>
        <Column fill>
          {conditions}
          {runways}
        </Column>
      </Row>
      {tfrs}
    </Column>
  ) : (
    <Column>
      {verdict}
      {conditions}
      {runways}
      {forecast}
      {tfrs}
    </Column>
  );

  return (
    <>
      <FlatList
        testID="briefing"
        data={whole ? rows : []}
        renderItem={({ item }) => <DigestRowView row={item} view={view} onToggle={toggle} />}
        initialNumToRender={20}
        windowSize={7}
        ListHeaderComponent={header}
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
