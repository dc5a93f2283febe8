import CloudOffIcon from '@mui/icons-material/CloudOffOutlined';
import { Button, Skeleton, Stack } from '@mui/material';
import { BlankState } from './BlankState';

const ROW_WIDTHS = [34, 26, 40, 30, 22, 36];

interface Props {
  error: Error | null;
  refetch(): unknown;
  /** It stands inside a page that has a title already. */
  inset?: boolean;
}

/** What stands in for data that is not there: a skeleton, or why it failed and a Retry. */
export const Pending = ({ error, refetch, inset }: Props) =>
  error ? (
    <div role="alert">
      <BlankState whole={!inset} icon={CloudOffIcon} title="This did not load" hint={error.message}>
        <Button variant="outlined" onClick={() => refetch()}>
          Retry
        </Button>
      </BlankState>
    </div>
  ) : (
    <Stack role="progressbar" aria-label="Loading" gap={4} p={3}>
      {ROW_WIDTHS.map((percent) => (
        <Stack key={percent} direction="row" justifyContent="space-between">
          <Skeleton variant="rounded" width={`${percent}%`} />
          <Skeleton variant="rounded" width="20%" />
        </Stack>
      ))}
    </Stack>
  );
