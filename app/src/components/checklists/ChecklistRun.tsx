import { phasesOf, type Checklist, type ChecklistItem } from '@preflight/core/checklists';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { themedStyles } from '@assets/theme';
import { space } from '@assets/tokens';
import { Button } from '@components/common/Button';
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

/** How far the run has come, and its Reset. That asks in place, as a sheet would open upright on the kneeboard. */
export const RunStatus = ({
  checklist,
  children,
}: {
  checklist: Checklist;
  children?: ReactNode;
}) => {
  const { t } = useTranslation(['checklists', 'common']);
  const dispatch = useAppDispatch();
  const { done, complete, text } = useRunProgress(checklist);
  const [asking, setAsking] = useState(false);
  const reset = () => {
    dispatch(runReset(checklist.id));
    setAsking(false);
  };
  // A slip of the thumb in the middle of a run would lose the pilot's place.
  const press = complete ? reset : () => setAsking(true);
  return asking ? (
    <Row wrap spread>
      <Txt weight="bold" role="alert">
        {t('resetQuestion')}
      </Txt>
      <Row>
        <Button kind="danger" label={t('reset')} testID="confirm" onPress={reset} />
        <Button kind="outlined" label={t('common:cancel')} onPress={() => setAsking(false)} />
      </Row>
    </Row>
  ) : (
    <Row wrap spread>
      {children}
      <Txt weight="medium" ink={complete ? 'green' : 'text'} role="status">
        {text}
      </Txt>
      <Button kind="outlined" label={t('reset')} disabled={done === 0} onPress={press} />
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
