import FileIcon from '@mui/icons-material/UploadFileOutlined';
import { Box, Button, Card, Typography } from '@mui/material';
import { IMPORT_LIMITS } from '@perron/domain/content-import';
import { useRef } from 'react';
import { SecondLine } from '../ui/cells';
import { RingedIcon } from '../ui/RingedIcon';
import { figure } from '../words';

interface Props {
  chosenName?: string;
  isBusy: boolean;
  onFile(file: File): void;
}

const area = {
  display: 'flex',
  flexWrap: 'wrap',
  alignItems: 'center',
  gap: 2,
  p: 3,
  border: '1px dashed',
  borderColor: 'outline',
};

export function FileDrop({ chosenName, isBusy, onFile }: Props) {
  const input = useRef<HTMLInputElement>(null);
  const take = (files: FileList | null) => files?.[0] && onFile(files[0]);
  return (
    <Card
      sx={area}
      onDragOver={(event) => event.preventDefault()}
      onDrop={(event) => {
        event.preventDefault();
        take(event.dataTransfer.files);
      }}
    >
      <RingedIcon icon={FileIcon} size={48} />
      <Box flex="1 1 240px">
        <Typography variant="subtitle1">{chosenName ?? 'Drop a CSV file here'}</Typography>
        <SecondLine>
          Saved as “CSV UTF-8”, with up to {figure(IMPORT_LIMITS.lines)} lines and {IMPORT_LIMITS.megabytes}{' '}
          MB.
        </SecondLine>
      </Box>
      <Button
        variant={chosenName ? 'outlined' : 'contained'}
        loading={isBusy}
        onClick={() => input.current?.click()}
      >
        {chosenName ? 'Choose again' : 'Choose a file'}
      </Button>
      <input
        ref={input}
        hidden
        type="file"
        accept=".csv,.tsv,.txt"
        onChange={({ target }) => {
          take(target.files);
          // So that the same file can be chosen again once it is mended.
          target.value = '';
        }}
      />
    </Card>
  );
}
