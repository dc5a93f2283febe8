import DownloadIcon from '@mui/icons-material/FileDownloadOutlined';
import { Button } from '@mui/material';
import { localDay } from '@perron/domain/time';
import { useMutation } from '@tanstack/react-query';
import { useNotify } from 'react-admin';
import { useActions } from '../api/data-provider';
import { useNetwork } from '../shell/network';

// Where numbers have a decimal comma, spreadsheets expect semicolons between cells.
const DELIMITER = (0.5).toLocaleString().includes(',') ? ';' : ',';

function download(file: Blob, name: string) {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

export function ExportButton({ resource }: { resource: string }) {
  const { exportCsv } = useActions();
  const { now, timeZone } = useNetwork();
  const notify = useNotify();
  const { mutate, isPending } = useMutation({
    mutationFn: () => exportCsv(resource, DELIMITER),
    onSuccess: (file) => download(file, `perron-${resource}-${localDay(now, timeZone)}.csv`),
    onError: ({ message }) => notify(message),
  });
  return (
    <Button variant="outlined" startIcon={<DownloadIcon />} loading={isPending} onClick={() => mutate()}>
      Export all
    </Button>
  );
}
