import ErrorIcon from '@mui/icons-material/ErrorOutline';
import SignIcon from '@mui/icons-material/SignpostOutlined';
import { Button } from '@mui/material';
import { Link } from 'react-router';
import { BlankState } from '../ui/BlankState';

export const NotFound = () => (
  <BlankState
    whole
    icon={SignIcon}
    title="Nothing here"
    hint="It may have been removed, or the address is wrong."
  >
    <Button variant="contained" component={Link} to="/stations">
      Go to stations
    </Button>
  </BlankState>
);

export const Crashed = () => (
  <main>
    <BlankState whole icon={ErrorIcon} title="The panel has stopped" hint="All that you saved is safe.">
      <Button variant="contained" onClick={() => location.reload()}>
        Reload
      </Button>
    </BlankState>
  </main>
);
