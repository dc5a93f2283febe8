import DeleteIcon from '@mui/icons-material/DeleteOutline';
import { Button, Dialog, DialogActions, DialogContent, DialogContentText, DialogTitle } from '@mui/material';
import { useState, useTransition } from 'react';

interface Props {
  noun: string;
  consequence: string;
  /** It reports its own failure. */
  onRemove(): Promise<unknown>;
}

export function RemoveButton({ noun, consequence, onRemove }: Props) {
  const [isAsking, setAsking] = useState(false);
  const [isRemoving, startRemoving] = useTransition();
  const close = () => setAsking(false);
  return (
    <>
      <Button color="error" startIcon={<DeleteIcon />} onClick={() => setAsking(true)}>
        Remove
      </Button>
      <Dialog open={isAsking} onClose={close} maxWidth="xs" fullWidth>
        <DialogTitle>Remove this {noun}?</DialogTitle>
        <DialogContent>
          <DialogContentText>{consequence}</DialogContentText>
        </DialogContent>
        <DialogActions sx={{ p: 2, pt: 0 }}>
          <Button onClick={close}>Keep it</Button>
          <Button
            variant="contained"
            color="error"
            loading={isRemoving}
            onClick={() => startRemoving(() => onRemove().then(close))}
          >
            Remove {noun}
          </Button>
        </DialogActions>
      </Dialog>
    </>
  );
}
