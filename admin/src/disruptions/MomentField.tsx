import { Stack, TextField } from '@mui/material';
import { useController } from 'react-hook-form';
import { useNetwork } from '../shell/network';
import type { DisruptionValues } from './disruption-form';
import { instantOf, toLocalTime } from './local-time';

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
  const { timeZone } = useNetwork();

  /** Shows the moment as it will be saved: 24:00 as the next day, and an hour that the clocks skip as the next. */
  function tidy() {
    const instant = instantOf(value, timeZone);
    if (instant) onChange(toLocalTime(instant, timeZone));
  }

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
        onBlur={tidy}
        sx={{ maxWidth: 160 }}
      />
    </Stack>
  );
}
