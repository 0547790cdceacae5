import { phasesOf, type Checklist, type ChecklistItem } from '@preflight/core/checklists';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { themedStyles } from '@assets/theme';
import { space } from '@assets/tokens';
import { Button } from '@components/common/Button';
import { useConfirm } from '@components/common/Confirm';
import { Glyph } from '@components/common/Glyph';
import { Column, Row } from '@components/common/Layout';
import { Panel } from '@components/common/Panel';
import { Tap } from '@components/common/Tap';
import { Txt } from '@components/common/Txt';
import { itemToggled, runReset, selectChecked } from '@store/checklists';
import { useAppDispatch, useAppSelector } from '@store/hooks';

interface ItemProps {
  checklistId: string;
  item: ChecklistItem;
  checked: boolean;
}

const Item = memo(({ checklistId, item, checked }: ItemProps) => {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  return (
    <Tap
      row
      role="checkbox"
      aria-checked={checked}
      style={styles.item}
      onPress={() => dispatch(itemToggled({ checklistId, itemId: item.id }))}>
      <Glyph icon={checked ? CircleCheck : Circle} ink={checked ? 'green' : 'title'} />
      <Txt fill ink={checked ? 'secondary' : 'text'} weight={checked ? 'regular' : 'medium'}>
        {item.text}
      </Txt>
    </Tap>
  );
});

const useChecked = ({ id }: Checklist) => useAppSelector((state) => selectChecked(state, id));

/** The items to check off, a panel for each phase. It does not scroll by itself. */
export const ChecklistRun = ({ checklist }: { checklist: Checklist }) => {
  const checked = new Set(useChecked(checklist));
  return (
    <Column>
      {phasesOf(checklist).map(({ name, items }, index) => {
        const done = items.filter(({ id }) => checked.has(id)).length;
        const count = (
          <Txt variant="small" weight="medium" ink={done === items.length ? 'green' : 'secondary'}>
            {`${done}/${items.length}`}
          </Txt>
        );
        return (
          <Panel key={index} flush title={name} aside={count}>
            {items.map((item) => (
              <Item
                key={item.id}
                checklistId={checklist.id}
                item={item}
                checked={checked.has(item.id)}
              />
            ))}
          </Panel>
        );
      })}
    </Column>
  );
};

export function useRunProgress(checklist: Checklist) {
  const { t } = useTranslation('checklists');
  const [done, total] = [useChecked(checklist).length, checklist.items.length];
  const complete = done === total;
  return { done, complete, text: complete ? t('complete') : t('progress', { done, total }) };
}

/** How far the run has come, and its Reset. */
export const RunStatus = ({ checklist }: { checklist: Checklist }) => {
  const { t } = useTranslation('checklists');
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { done, complete, text } = useRunProgress(checklist);

  // A slip of the thumb in the middle of a run would lose the pilot's place.
  const reset = async () => {
    if (complete || (await confirm({ title: t('resetQuestion'), action: t('reset') }))) {
      dispatch(runReset(checklist.id));
    }
  };
  return (
    <Row spread>
      <Txt weight="medium" ink={complete ? 'green' : 'text'} role="status">
        {text}
      </Txt>
      <Button kind="outlined" label={t('reset')} disabled={done === 0} onPress={reset} />
    </Row>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  item: {
    gap: space.m,
    padding: space.l,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
}));
