import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Field, type FieldProps } from './Field';

interface Props<Typed extends FieldValues, Checked> extends FieldProps {
  control: Control<Typed, unknown, Checked>;
  name: FieldPath<Typed>;
}

/** A `Field` bound to a form, with its error beside it. */
export const FormField = <Typed extends FieldValues, Checked>({
  control,
  name,
  ...rest
}: Props<Typed, Checked>) => {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
};
