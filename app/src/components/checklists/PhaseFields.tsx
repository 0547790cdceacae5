import type { Checklist, ChecklistFields } from '@preflight/core/checklists';
import Plus from 'lucide-react-native/icons/plus';
import type { ComponentProps } from 'react';
import { useFieldArray, useFormState, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { themedStyles } from '@assets/theme';
import { Button } from '@components/common/Button';
import { ListError, ReorderButtons } from '@components/common/FieldGroup';
import { FormField } from '@components/common/FormField';
import { Column, Row } from '@components/common/Layout';
import { Panel } from '@components/common/Panel';

interface Props {
  control: Control<ChecklistFields, unknown, Omit<Checklist, 'id'>>;
  index: number;
  phases: ComponentProps<typeof ReorderButtons>['list'];
}

export const blankItem = () => ({ id: uuid.v4(), text: '' });

export const PhaseFields = ({ control, index, phases }: Props) => {
  const { t } = useTranslation('checklists', { keyPrefix: 'form' });
  const styles = useStyles();
  const name = `phases.${index}.items` as const;
  const list = useFieldArray({ control, name });
  const { errors } = useFormState({ control, name });

  const title = t('phase', { number: index + 1 });
  const buttons = <ReorderButtons name={title} index={index} list={phases} />;
  const addItemAt = (place: number) =>
    list.insert(place, blankItem(), { focusName: `${name}.${place}.text` });

  return (
    <Panel title={title} aside={buttons} role="group" aria-label={title}>
      <FormField
        control={control}
        name={`phases.${index}.name`}
        label={t('phaseName')}
        placeholder={t('phaseExample')}
      />
      {list.fields.map(({ id }, place) => {
        const label = t('item', { number: place + 1 });
        return (
          <Row key={id} wrap gap="none" style={styles.item}>
            <Column style={styles.text}>
              <FormField
                labelHidden
                control={control}
                name={`${name}.${place}.text`}
                label={label}
                placeholder={label}
                returnKeyType="next"
                wraps
                onSubmitEditing={() => addItemAt(place + 1)}
              />
            </Column>
            <ReorderButtons name={label} index={place} list={list} />
          </Row>
        );
      })}
      <ListError error={errors.phases?.[index]?.items} />
      <Button
        kind="outlined"
        icon={Plus}
        label={t('addItem')}
        onPress={() => addItemAt(list.fields.length)}
      />
    </Panel>
  );
};

const useStyles = themedStyles(({ scale }) => ({
  item: { justifyContent: 'flex-end' },
  text: { flexGrow: 1, maxWidth: '100%', flexBasis: 180 * scale },
}));
