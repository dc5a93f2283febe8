import { Stack, TextField } from '@mui/material';
import { useController } from 'react-hook-form';
import { tidyTime } from '../shops/hours';
import type { DisruptionValues } from './disruption-form';

interface Props {
  name: 'start' | 'end';
  label: string;
  hint?: string;
}

const slotProps = { inputLabel: { shrink: true } };

/** A date and a 24-hour time. A browser's own time field would follow its locale into AM and PM. */
export function MomentField({ name, label, hint }: Props) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController<DisruptionValues, Props['name']>({ name });
  const { day, time } = value;
  const shared = { slotProps, error: Boolean(error) };

  return (
    <Stack direction="row" gap={2}>
      <TextField
        {...shared}
        type="date"
        label={`${label} date`}
        inputRef={ref}
        value={day}
        onChange={({ target }) => onChange({ day: target.value, time })}
        helperText={error?.message ?? hint}
      />
      <TextField
        {...shared}
        label={`${label} time`}
        placeholder="hh:mm"
        autoComplete="off"
        value={time}
        onChange={({ target }) => onChange({ day, time: target.value })}
        onBlur={() => tidyTime(time) !== time && onChange({ day, time: tidyTime(time) })}
        sx={{ maxWidth: 160 }}
      />
    </Stack>
  );
}
