import type { ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';

import { Field, type FieldProps } from './Field';

type Props<Values extends FieldValues, Output> = Omit<FieldProps, 'value' | 'error' | 'ref'> & {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
};

/** A Field bound to one text value of a react-hook-form form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Props<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return <Field {...rest} ref={ref} value={value} onChangeText={onChange} error={error?.message} />;
}
