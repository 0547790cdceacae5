import type { Checklist } from '@preflight/core/checklists';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useRunProgress } from '@components/checklists/ChecklistRun';
import { Button } from '@components/common/Button';
import { EmptyState } from '@components/common/EmptyState';
import { ListRow } from '@components/common/ListRow';
import { Page } from '@components/common/Page';
import { Panel } from '@components/common/Panel';
import { useScreens } from '@navigators/routing';
import { checklistOpened, selectChecklists } from '@store/checklists';
import { useAppDispatch, useAppSelector } from '@store/hooks';

const ChecklistRow = ({ checklist }: { checklist: Checklist }) => {
  const { navigate } = useScreens();
  const dispatch = useAppDispatch();
  const open = () => {
    dispatch(checklistOpened(checklist.id));
    navigate('RunningChecklist', { id: checklist.id });
  };
  return <ListRow title={checklist.name} detail={useRunProgress(checklist).text} onPress={open} />;
};

export const ChecklistList = () => {
  const { t } = useTranslation('checklists');
  const { navigate } = useScreens();
  const checklists = useAppSelector(selectChecklists);
  return (
    <Page
      title={t('title')}
      footer={<Button icon={Plus} label={t('add')} onPress={() => navigate('ChecklistForm')} />}>
      {checklists.length === 0 ? (
        <EmptyState icon={ListChecks} title={t('empty.title')} text={t('empty.text')} />
      ) : (
        <Panel flush>
          {checklists.map((checklist) => (
            <ChecklistRow key={checklist.id} checklist={checklist} />
          ))}
        </Panel>
      )}
    </Page>
  );
};
