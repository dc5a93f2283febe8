import { Link as MuiLink, Typography } from '@mui/material';
import type { Stamp } from '@perron/domain/editing';
import type { ReactNode } from 'react';
import { DataTable } from 'react-admin';
import { Link } from 'react-router';
import { useWhen } from '../shell/network';

/** A row's main cell. The row follows a click too; this link is for the keyboard and for a new tab. */
export const RowLink = ({ to, children }: { to: string; children: ReactNode }) => (
  <MuiLink
    component={Link}
    to={to}
    underline="hover"
    onClick={(event) => event.stopPropagation()}
    sx={{ color: 'text.primary', fontWeight: 600 }}
  >
    {children}
  </MuiLink>
);

export const SecondLine = ({ children }: { children: ReactNode }) => (
  <Typography variant="body2" component="span" display="block" color="textSecondary" whiteSpace="pre-line">
    {children}
  </Typography>
);

export function WhenAndWho({ at, by }: { at: string; by: string }) {
  const when = useWhen();
  return (
    <Typography variant="body2" noWrap>
      {when(at)}
      <Typography variant="caption" display="block" color="textSecondary">
        {by}
      </Typography>
    </Typography>
  );
}

export const LastChangedColumn = () => (
  <DataTable.Col<Stamp>
    source="updatedAt"
    label="Last changed"
    sortByOrder="DESC"
    render={({ updatedAt, updatedBy }) => <WhenAndWho at={updatedAt} by={updatedBy} />}
  />
);
