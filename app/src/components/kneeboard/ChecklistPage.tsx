import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChecklistRun, RunStatus } from '@components/checklists/ChecklistRun';
import { Button } from '@components/common/Button';
import { EmptyState } from '@components/common/EmptyState';
import { ListRow } from '@components/common/ListRow';
import { Panel } from '@components/common/Panel';
import { Txt } from '@components/common/Txt';
import { useScreens } from '@navigators/routing';
import { checklistOpened, selectActiveChecklist, selectChecklists } from '@store/checklists';
import { useAppDispatch, useAppSelector } from '@store/hooks';

/** The checklist opened last, or the choice of one. */
export const ChecklistPage = () => {
  const { t } = useTranslation('kneeboard');
  const dispatch = useAppDispatch();
  const screens = useScreens();
  const checklists = useAppSelector(selectChecklists);
  const active = useAppSelector(selectActiveChecklist);
  const [choosing, setChoosing] = useState(false);

  if (checklists.length === 0) {
    return (
      <EmptyState icon={ListChecks} title={t('checklist.none')} text={t('checklist.noneHelp')}>
        <Button label={t('checklist.write')} onPress={() => screens.navigate('ChecklistList')} />
      </EmptyState>
    );
  }
  if (choosing || !active) {
    const choose = (id: string) => {
      dispatch(checklistOpened(id));
      setChoosing(false);
    };
    return (
      <Panel flush title={t('checklist.choose')}>
        {checklists.map(({ id, name }) => (
          <ListRow key={id} title={name} onPress={() => choose(id)} />
        ))}
      </Panel>
    );
  }
  return (
    <>
      <RunStatus checklist={active}>
        <Txt weight="bold">{active.name}</Txt>
        {checklists.length > 1 && (
          <Button kind="link" label={t('checklist.change')} onPress={() => setChoosing(true)} />
        )}
      </RunStatus>
      <ChecklistRun checklist={active} />
    </>
  );
};
