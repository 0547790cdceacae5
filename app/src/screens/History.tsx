import HistoryIcon from 'lucide-react-native/icons/history';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { space } from '@assets/tokens';
import { EmptyState } from '@components/common/EmptyState';
import { GlyphButton } from '@components/common/GlyphButton';
import { Column } from '@components/common/Layout';
import { LoadingBlock } from '@components/common/LoadingBlock';
import { Page, pageStyles } from '@components/common/Page';
import { Note } from '@components/common/Txt';
import { BriefingRow } from '@components/history/BriefingRow';
import { SyncStatus } from '@components/history/SyncStatus';
import { selectEntries } from '@store/history';
import { openCatalog } from '@store/history/files';
import { selectSyncingUser, syncHistory } from '@store/history/sync';
import { useAppDispatch, useAppSelector } from '@store/hooks';

export const History = () => {
  const { t } = useTranslation('history');
  const dispatch = useAppDispatch();
  const entries = useAppSelector(selectEntries);
  const syncs = !!useAppSelector(selectSyncingUser);
  useEffect(() => {
    void dispatch(openCatalog());
    void dispatch(syncHistory());
  }, [dispatch]);

  return (
    <Page
      list
      title={t('title')}
      actions={
        syncs && (
          <GlyphButton
            icon={RefreshCw}
            label={t('sync.now')}
            onPress={() => dispatch(syncHistory())}
          />
        )
      }>
      <FlatList
        data={entries}
        renderItem={({ item }) => <BriefingRow entry={item} />}
        windowSize={7}
        contentContainerStyle={pageStyles.column}
        ListHeaderComponent={
          <Column style={styles.header}>
            <SyncStatus />
            {!!entries?.length && <Note>{t('count', { count: entries.length })}</Note>}
          </Column>
        }
        ListEmptyComponent={
          entries ? (
            <EmptyState icon={HistoryIcon} title={t('empty.title')} text={t('empty.text')} />
          ) : (
            <LoadingBlock height={160} />
          )
        }
      />
    </Page>
  );
};

const styles = StyleSheet.create({ header: { marginBottom: space.s } });
