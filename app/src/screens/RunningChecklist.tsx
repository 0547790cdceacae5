import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { ChecklistRun, RunStatus } from '@components/checklists/ChecklistRun';
import { GlyphButton } from '@components/common/GlyphButton';
import { Page } from '@components/common/Page';
import { useParams, useScreens } from '@navigators/routing';
import { useBackWhenGone } from '@navigators/useBackWhenGone';
import { selectChecklist } from '@store/checklists';
import { useAppSelector } from '@store/hooks';

export const RunningChecklist = () => {
  const { t } = useTranslation('checklists');
  const { navigate } = useScreens();
  const { id } = useParams<'RunningChecklist'>();
  const checklist = useAppSelector((state) => selectChecklist(state, id));
  useBackWhenGone(checklist);
  if (!checklist) return null;
  return (
    <Page
      title={checklist.name}
      actions={
        <GlyphButton
          icon={Pencil}
          label={t('edit')}
          onPress={() => navigate('ChecklistForm', { id })}
        />
      }
      footer={<RunStatus checklist={checklist} />}>
      <ChecklistRun checklist={checklist} />
    </Page>
  );
};
