import { useController } from 'react-hook-form';

import TextField from './TextField';

/** A TextField bound to the react-hook-form field `name`. `formatInput` gets the new and the previous text. */
export default function FormField({ control, name, rules, formatInput, ...textFieldProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });

  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={(text) => onChange(formatInput ? formatInput(text, value) : text)}
      onBlur={onBlur}
      {...textFieldProps}
    />
  );
}
