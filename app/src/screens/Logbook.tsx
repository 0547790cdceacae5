import type { LogEntry } from '@preflight/core/logbook';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { space } from '@assets/tokens';
import { Button } from '@components/common/Button';
import { EmptyState } from '@components/common/EmptyState';
import { GlyphButton } from '@components/common/GlyphButton';
import { Column } from '@components/common/Layout';
import { LoadingBlock } from '@components/common/LoadingBlock';
import { Page, pageStyles } from '@components/common/Page';
import { CurrencyPanel } from '@components/logbook/CurrencyPanel';
import { FlightRow } from '@components/logbook/FlightRow';
import { MissingFlights } from '@components/logbook/MissingFlights';
import { TotalsPanel } from '@components/logbook/TotalsPanel';
import { useScreens } from '@navigators/routing';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import {
  selectEntriesNewestFirst,
  selectLogIsOpen,
  selectLogStatus,
  selectLogTotals,
} from '@store/logbook';
import { readStoredLogbook } from '@store/logbook/actions';

const renderFlight = ({ item }: { item: LogEntry }) => <FlightRow entry={item} />;

export const Logbook = () => {
  const { t } = useTranslation('logbook');
  const { navigate } = useScreens();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectLogStatus);
  const isOpen = useAppSelector(selectLogIsOpen);
  const entries = useAppSelector(selectEntriesNewestFirst);
  const totals = useAppSelector(selectLogTotals);

  useEffect(() => void dispatch(readStoredLogbook()), [dispatch]);

  const header = (
    <Column style={styles.header}>
      {status === 'unread' && <LoadingBlock height={360} />}
      {(status === 'failed' || status === 'partial') && <MissingFlights status={status} />}
      {status === 'whole' && entries.length === 0 && (
        <EmptyState icon={BookOpen} title={t('empty.title')} text={t('empty.text')} />
      )}
      {isOpen && <CurrencyPanel />}
      {entries.length > 0 && <TotalsPanel totals={totals} />}
    </Column>
  );

  return (
    <Page
      list
      title={t('title')}
      actions={
        <GlyphButton
          icon={FileSpreadsheet}
          label={t('csv.title')}
          disabled={!isOpen}
          onPress={() => navigate('LogbookFiles')}
        />
      }
      footer={
        <Button
          icon={Plus}
          label={t('add')}
          disabled={!isOpen}
          onPress={() => navigate('FlightForm')}
        />
      }>
      <FlatList
        data={entries}
        renderItem={renderFlight}
        ListHeaderComponent={header}
        initialNumToRender={6}
        windowSize={7}
        contentContainerStyle={pageStyles.column}
      />
    </Page>
  );
};

const styles = StyleSheet.create({ header: { paddingBottom: space.m } });
