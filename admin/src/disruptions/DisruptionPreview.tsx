import { Card, Stack, Typography } from '@mui/material';
import { routeInWords } from '@perron/domain/editing';
import { toMs } from '@perron/domain/time';
import { useWatch } from 'react-hook-form';
import { useStations } from '../forms/use-stations';
import { useNetwork, useWhen } from '../shell/network';
import { SecondLine } from '../ui/cells';
import { Notice } from '../ui/Notice';
import { Tag } from '../ui/Tag';
import { KINDS, type DisruptionValues } from './disruption-form';
import { instantOf } from './local-time';

export function DisruptionPreview() {
  const values = useWatch() as DisruptionValues;
  const { now, timeZone } = useNetwork();
  const { find } = useStations();
  const when = useWhen();
  const [start, end] = [values.start, values.end].map((local) => instantOf(local, timeZone));
  const isAhead = start && toMs(start) > toMs(now);
  const { label, tone } = KINDS[isAhead ? 'planned_work' : values.kind];
  const stations = values.affectedStationIds.flatMap((id) => find(id) ?? []);
  const texts = {
    Period: start && (end ? `${when(start)} to ${when(end)}` : `From ${when(start)}, until further notice`),
    Cause: values.cause,
    Advice: values.advice,
    'Alternative transport': values.alternativeTransport,
  };

  return (
    <>
      <Card sx={{ display: 'grid', gap: 1.5, p: 2 }}>
        <Stack direction="row" gap={1}>
          <Tag tone={tone}>{label}</Tag>
          {values.mayNotRun && <Tag tone="critical">May not run</Tag>}
        </Stack>
        <div>
          <Typography variant="subtitle1">{values.title.trim() || 'Title'}</Typography>
          <SecondLine>
            {routeInWords({ route: values.route.trim(), stations }) || 'General notice'}
          </SecondLine>
        </div>
        {Object.entries(texts).map(
          ([heading, text]) =>
            text && (
              <Typography key={heading} variant="body2" whiteSpace="pre-line">
                <Typography variant="caption" display="block" color="textSecondary">
                  {heading}
                </Typography>
                {text}
              </Typography>
            ),
        )}
      </Card>
      {isAhead && values.kind === 'disruption' && (
        <Notice tone="neutral">It shows as planned work until it starts.</Notice>
      )}
      {end && toMs(end) <= toMs(now) && (
        <Notice tone="warning">Its end has passed, so travellers do not see it.</Notice>
      )}
    </>
  );
}
