import { Button, FormControlLabel, Radio, RadioGroup } from '@mui/material';
import type { StationSummary } from '@perron/domain/editing';
import { Availability } from '@perron/domain/values';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useNotify } from 'react-admin';
import { useActions } from '../api/data-provider';
import { codeOf } from '../api/http';
import { SecondLine } from '../ui/cells';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Page';
import { Tag } from '../ui/Tag';

const WORDS = { yes: 'Step-free', no: 'Not step-free', unknown: 'Unknown' };
const TONES = { yes: 'good', no: 'critical' } as const;

export function StepFreeTag({ station }: { station: StationSummary }) {
  const state = station.editedStepFree ?? station.timetableStepFree;
  return state === 'unknown' ? (
    <SecondLine>{WORDS.unknown}</SecondLine>
  ) : (
    <Tag tone={TONES[state]}>{WORDS[state]}</Tag>
  );
}

export function StepFreeSection({ station }: { station: StationSummary }) {
  const { setStepFree } = useActions();
  const queryClient = useQueryClient();
  const notify = useNotify();
  const was = station.editedStepFree;
  const [picked, setPicked] = useState<Availability | null>();
  const stepFree = picked === undefined ? was : picked;
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => setStepFree(station.id, { stepFree, was }),
    onSuccess: () => notify('Step-free access saved'),
    async onSettled(_saved, failure) {
      if (failure && codeOf(failure) !== 'edit_conflict') return;
      await queryClient.invalidateQueries();
      setPicked(undefined);
    },
  });

  return (
    <Section
      title="Step-free access"
      hint="A step-free search avoids a station that is marked as not step-free."
    >
      {error && <Notice tone="critical">{error.message}</Notice>}
      <RadioGroup
        aria-label="Step-free access"
        value={stepFree ?? 'timetable'}
        onChange={(_event, value) => setPicked(Availability.safeParse(value).data ?? null)}
        sx={{ my: -1 }}
      >
        <FormControlLabel
          value="timetable"
          control={<Radio />}
          label={`As in the timetable: ${station.timetableStepFree}`}
        />
        {Availability.options.map((state) => (
          <FormControlLabel key={state} value={state} control={<Radio />} label={WORDS[state]} />
        ))}
      </RadioGroup>
      {stepFree !== was && (
        <Button variant="contained" loading={isPending} onClick={() => mutate()}>
          Save
        </Button>
      )}
    </Section>
  );
}
