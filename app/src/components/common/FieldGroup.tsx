import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GlyphButton } from './GlyphButton';
import { Column, Row } from './Layout';
import { Txt } from './Txt';

interface PlaceProps {
  /** Tells a screen reader which entry a button acts on. */
  name: string;
  index: number;
  /** From `useFieldArray`. */
  list: { fields: unknown[]; move(from: number, to: number): void; remove(index: number): void };
}

/** Moves or removes one entry of a list in a form. */
export const ReorderButtons = ({ name, index, list }: PlaceProps) => {
  const { t } = useTranslation();
  return (
    <Row gap="none">
      <GlyphButton
        icon={ArrowUp}
        repeatable
        label={t('record.moveUp', { name })}
        disabled={index === 0}
        onPress={() => list.move(index, index - 1)}
      />
      <GlyphButton
        icon={ArrowDown}
        repeatable
        label={t('record.moveDown', { name })}
        disabled={index === list.fields.length - 1}
        onPress={() => list.move(index, index + 1)}
      />
      <GlyphButton
        icon={X}
        label={t('record.remove', { name })}
        onPress={() => list.remove(index)}
      />
    </Row>
  );
};

/** The fields of one entry of a list in a form, under its name and buttons. */
export const FieldGroup = ({ children, ...place }: PlaceProps & { children: ReactNode }) => (
  <Column gap="none" role="group" aria-label={place.name}>
    <Row wrap spread gap="none">
      <Txt weight="bold" ink="title">
        {place.name}
      </Txt>
      <ReorderButtons {...place} />
    </Row>
    <Row wrap gap="m">
      {children}
    </Row>
  </Column>
);

/** What is wrong with a list as a whole. The form files it under `root` once the list has fields. */
export const ListError = ({
  error,
}: {
  error?: { message?: string; root?: { message?: string } };
}) => {
  const message = error?.root?.message ?? error?.message;
  return message ? (
    <Txt variant="small" ink="red" role="alert">
      {message}
    </Txt>
  ) : null;
};
