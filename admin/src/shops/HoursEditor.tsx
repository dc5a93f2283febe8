import AddIcon from '@mui/icons-material/Add';
import CloseIcon from '@mui/icons-material/Close';
import { Button, FormHelperText, IconButton, OutlinedInput, Stack, Typography } from '@mui/material';
import type { ShopDraft } from '@perron/domain/editing';
import { isAllDay, MONDAY_FIRST, SPANS_PER_DAY } from '@perron/domain/opening-hours';
import { readClockTime } from '@perron/domain/typed-hours';
import { useId } from 'react';
import { useController, useFieldArray, useFormContext, type UseControllerReturn } from 'react-hook-form';
import { DAY_NAMES } from '../words';
import { CopyDayMenu } from './CopyDayMenu';
import { copyDay, tidyTime } from './hours';

const line = { lineHeight: '40px' };

interface TimeProps {
  control: UseControllerReturn;
  label: string;
  noteId: string;
}

const TimeInput = ({
  control: {
    field: { ref, ...field },
    fieldState,
  },
  label,
  noteId,
}: TimeProps) => (
  <OutlinedInput
    {...field}
    inputRef={ref}
    onBlur={() => {
      field.onChange(tidyTime(field.value));
      field.onBlur();
    }}
    error={fieldState.invalid}
    size="small"
    placeholder="hh:mm"
    autoComplete="off"
    inputProps={{ 'aria-label': label, 'aria-describedby': noteId, inputMode: 'numeric' }}
    sx={{ width: 84, '& input': { px: 0, textAlign: 'center', fontVariantNumeric: 'tabular-nums' } }}
  />
);

function noteOn(open?: string, close?: string) {
  if (!open || !close) return undefined;
  if (isAllDay({ open, close })) return 'All day';
  return close <= open && close !== '00:00' ? 'Closes the next day' : undefined;
}

function Span({ index, onRemove }: { index: number; onRemove(): void }) {
  const noteId = useId();
  const open = useController({ name: `openingHours.${index}.open` as string });
  const close = useController({ name: `openingHours.${index}.close` as string });
  const error = open.fieldState.error ?? close.fieldState.error;
  return (
    <div>
      <Stack direction="row" alignItems="center" gap={1}>
        <TimeInput control={open} label="Opens" noteId={noteId} />
        <span aria-hidden>–</span>
        <TimeInput control={close} label="Closes" noteId={noteId} />
        <IconButton aria-label="Remove these hours" title="Remove these hours" onClick={onRemove}>
          <CloseIcon fontSize="small" />
        </IconButton>
      </Stack>
      <FormHelperText id={noteId} error={Boolean(error)} sx={{ '&:empty': { display: 'none' } }}>
        {error?.message ?? noteOn(readClockTime(open.field.value), readClockTime(close.field.value))}
      </FormHelperText>
    </div>
  );
}

export function HoursEditor() {
  const { getValues } = useFormContext<ShopDraft>();
  const { fields, append, remove, replace } = useFieldArray<ShopDraft>({ name: 'openingHours' });

  return (
    <Stack mb={-2}>
      {MONDAY_FIRST.map((day) => {
        const name = DAY_NAMES[day];
        const spans = fields.flatMap(({ id, ...span }, index) => (span.day === day ? [{ id, index }] : []));
        return (
          <Stack
            key={day}
            role="group"
            aria-label={name}
            direction="row"
            flexWrap="wrap"
            alignItems="start"
            py={1}
            borderTop={1}
            borderColor="divider"
          >
            <Typography variant="subtitle2" width={112} sx={line}>
              {name}
            </Typography>
            <Stack flex="1 0 auto" gap={1}>
              {spans.map(({ id, index }) => (
                <Span key={id} index={index} onRemove={() => remove(index)} />
              ))}
              {spans.length === 0 && (
                <Typography variant="body2" color="textSecondary" sx={line}>
                  {fields.length > 0 ? 'Closed' : 'Unknown'}
                </Typography>
              )}
            </Stack>
            {spans.length > 0 && (
              <CopyDayMenu day={day} onCopy={(to) => replace(copyDay(getValues('openingHours'), day, to))} />
            )}
            <Button
              size="small"
              aria-label={`Add hours on ${name}`}
              startIcon={<AddIcon />}
              disabled={spans.length >= SPANS_PER_DAY}
              onClick={() =>
                append({ day, open: '', close: '' }, { focusName: `openingHours.${fields.length}.open` })
              }
            >
              Add
            </Button>
          </Stack>
        );
      })}
    </Stack>
  );
}
