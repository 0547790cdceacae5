import type { Checklist } from '@preflight/core/checklists';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChecklistRun, useRunProgress } from '@components/checklists/ChecklistRun';
import { Button } from '@components/common/Button';
import { EmptyState } from '@components/common/EmptyState';
import { Column, Row } from '@components/common/Layout';
import { ListRow } from '@components/common/ListRow';
import { Panel } from '@components/common/Panel';
import { Txt } from '@components/common/Txt';
import { useScreens } from '@navigators/routing';
import {
  checklistOpened,
  runReset,
  selectActiveChecklist,
  selectChecklists,
} from '@store/checklists';
import { useAppDispatch, useAppSelector } from '@store/hooks';

/** Reset asks its question in place, since a sheet would open upright over the turned screen. */
const RunHeading = ({ checklist, onChange }: { checklist: Checklist; onChange?: () => void }) => {
  const { t } = useTranslation(['kneeboard', 'checklists', 'common']);
  const dispatch = useAppDispatch();
  const { done, complete, text } = useRunProgress(checklist);
  const [asking, setAsking] = useState(false);
  const reset = () => {
    dispatch(runReset(checklist.id));
    setAsking(false);
  };

  if (asking) {
    return (
      <Row wrap spread>
        <Txt weight="bold" role="alert">
          {t('checklists:resetQuestion')}
        </Txt>
        <Row>
          <Button kind="danger" label={t('checklists:reset')} onPress={reset} />
          <Button kind="outlined" label={t('common:cancel')} onPress={() => setAsking(false)} />
        </Row>
      </Row>
    );
  }
  return (
    <Row>
      <Column fill gap="none">
        <Txt weight="bold">{checklist.name}</Txt>
        <Txt variant="small" ink={complete ? 'green' : 'secondary'} role="status">
          {text}
        </Txt>
      </Column>
      {onChange && <Button kind="link" label={t('checklist.change')} onPress={onChange} />}
      <Button
        kind="outlined"
        label={t('checklists:reset')}
        disabled={done === 0}
        onPress={() => setAsking(true)}
      />
    </Row>
  );
};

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
  const change = checklists.length > 1 ? () => setChoosing(true) : undefined;
  return (
    <>
      <RunHeading checklist={active} onChange={change} />
      <ChecklistRun checklist={active} />
    </>
  );
};
