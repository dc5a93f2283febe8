import { zodResolver } from '@hookform/resolvers/zod';
import { Box, Button, Stack } from '@mui/material';
import { ContentMove } from '@perron/domain/editing';
import { useMutation } from '@tanstack/react-query';
import { useNotify } from 'react-admin';
import { FormProvider, useForm } from 'react-hook-form';
import { useNavigate } from 'react-router';
import { useActions } from '../api/data-provider';
import { StationField } from '../forms/StationField';
import { stationPath } from '../paths';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Page';

export function MoveContent({ stationId }: { stationId: string }) {
  const { moveContent } = useActions();
  const navigate = useNavigate();
  const notify = useNotify();
  const form = useForm({ resolver: zodResolver(ContentMove), defaultValues: { toStationId: '' } });
  const { mutate, isPending, error } = useMutation({
    mutationFn: (toStationId: string) => moveContent(stationId, toStationId),
    onSuccess(_moved, toStationId) {
      notify('Content moved');
      return navigate(stationPath(toStationId), { replace: true });
    },
  });

  return (
    <Section title="Move its content">
      <Notice tone="warning">
        <strong>This station is gone from the timetable,</strong> so travellers do not see what is below. If
        the station comes back, so does its content. If it goes on under another name, move the content there.
      </Notice>
      <FormProvider {...form}>
        <Stack
          component="form"
          direction="row"
          flexWrap="wrap"
          gap={2}
          onSubmit={form.handleSubmit(({ toStationId }) => mutate(toStationId))}
        >
          <Box flex="1 1 240px">
            <StationField name="toStationId" label="Move to" />
          </Box>
          <Button type="submit" variant="contained" loading={isPending} sx={{ height: 56 }}>
            Move content
          </Button>
        </Stack>
      </FormProvider>
      {error && <Notice tone="critical">{error.message}</Notice>}
    </Section>
  );
}
