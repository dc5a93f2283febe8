import AddIcon from '@mui/icons-material/Add';
import UploadIcon from '@mui/icons-material/FileUploadOutlined';
import { Button } from '@mui/material';
import { Link } from 'react-router';
import { ExportButton } from './ExportButton';

export const ContentActions = ({ resource, noun }: { resource: string; noun: string }) => (
  <>
    <ExportButton resource={resource} />
    <Button variant="outlined" component={Link} to={`/${resource}/import`} startIcon={<UploadIcon />}>
      Import
    </Button>
    <Button variant="contained" component={Link} to={`/${resource}/create`} startIcon={<AddIcon />}>
      Add {noun}
    </Button>
  </>
);
