import { TextField, type TextFieldProps } from '@mui/material';
import { useController } from 'react-hook-form';

/** A text field of the form around it, with its error in place of its hint. */
export function Field({ name, helperText, ...shown }: TextFieldProps & { name: string }) {
  const {
    field: { ref, ...field },
    fieldState: { error },
  } = useController({ name });
  return (
    <TextField
      autoComplete="off"
      {...shown}
      {...field}
      inputRef={ref}
      error={Boolean(error)}
      helperText={error?.message ?? helperText}
    />
  );
}
