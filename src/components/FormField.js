import { useController } from 'react-hook-form';

import { TextField } from './TextField';

/** A TextField bound to the react-hook-form field `name`. */
export function FormField({ control, name, rules, ...props }) {
  const { field, fieldState } = useController({ control, name, rules });
  const { value, onChange, onBlur } = field;
  return (
    <TextField value={value} onChangeText={onChange} onBlur={onBlur} error={fieldState.error?.message} {...props} />
  );
}
