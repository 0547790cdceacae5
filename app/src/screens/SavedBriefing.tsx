import type { SavedBriefing as Saved } from '@preflight/core/api';
import { readSaved, type ReopenedBriefing } from '@preflight/core/history';
import { endsOf, routeTitle } from '@preflight/core/planning';
import FileX from 'lucide-react-native/icons/file-x';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@components/common/Confirm';
import { EmptyState } from '@components/common/EmptyState';
import { GlyphButton } from '@components/common/GlyphButton';
import { LoadingBlock } from '@components/common/LoadingBlock';
import { Page } from '@components/common/Page';
import { NotCurrent } from '@components/history/NotCurrent';
import { SavedBody } from '@components/history/SavedBody';
import { useParams } from '@navigators/routing';
import { useBackWhenGone } from '@navigators/useBackWhenGone';
import { selectEntries, selectUserId } from '@store/history';
import { deleteBriefing, openBriefing } from '@store/history/actions';
import { useAppDispatch, useAppSelector } from '@store/hooks';

interface Opened {
  saved?: Saved;
  briefing?: ReopenedBriefing;
}

export const SavedBriefing = () => {
  const { t } = useTranslation(['history', 'common']);
  const { id } = useParams<'SavedBriefing'>();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const entry = useAppSelector((state) => selectEntries(state)?.find((one) => one.id === id));
  const userId = useAppSelector(selectUserId);
  const [opened, setOpened] = useState<Opened>();
  useBackWhenGone(entry);
  useEffect(() => {
    dispatch(openBriefing(id)).then((saved) =>
      setOpened({ saved, briefing: saved && readSaved(saved) })
    );
  }, [dispatch, id]);
  if (!entry) return null;

  const remove = async () => {
    const fromAccount = userId && entry.userId === userId;
    const message = t(`delete.${fromAccount ? 'everywhere' : entry.synced ? 'copy' : 'local'}`);
    if (await confirm({ title: t('delete.title'), message, action: t('common:delete') }))
      await dispatch(deleteBriefing(id));
  };
  const { saved, briefing } = opened ?? {};
  return (
    <Page
      list={!!briefing}
      title={routeTitle({ points: endsOf(entry.airports) })}
      actions={<GlyphButton icon={Trash} label={t('delete.label')} onPress={remove} />}>
      {!opened && <LoadingBlock height={200} />}
      {opened && !briefing && (
        <EmptyState
          icon={FileX}
          title={t('saved.unreadable')}
          text={t(saved ? 'saved.newer' : 'saved.damaged')}
        />
      )}
      {saved && briefing && (
        <>
          <NotCurrent summary={entry} />
          <SavedBody saved={saved} briefing={briefing} />
        </>
      )}
    </Page>
  );
};
