import { Card, Table, TableBody, TableCell, TableHead, TablePagination, TableRow } from '@mui/material';
import { useState, type ReactNode } from 'react';

const ROWS_PER_PAGE = 25;

interface Props<Item> {
  label: string;
  items: Item[];
  /** By heading. The last column takes the room that is left. */
  columns: Record<string, (item: Item) => ReactNode>;
}

export function PagedTable<Item>({ label, items, columns }: Props<Item>) {
  const [page, setPage] = useState(0);
  const first = page * ROWS_PER_PAGE;
  return (
    <Card sx={{ '& td:not(:last-child)': { overflowWrap: 'normal' }, '& td:last-child': { width: '55%' } }}>
      <Table aria-label={label} sx={{ mb: '-1px' }}>
        <TableHead>
          <TableRow>
            {Object.keys(columns).map((heading) => (
              <TableCell key={heading}>{heading}</TableCell>
            ))}
          </TableRow>
        </TableHead>
        <TableBody>
          {items.slice(first, first + ROWS_PER_PAGE).map((item, position) => (
            <TableRow key={first + position}>
              {Object.entries(columns).map(([heading, cell]) => (
                <TableCell key={heading}>{cell(item)}</TableCell>
              ))}
            </TableRow>
          ))}
        </TableBody>
      </Table>
      {items.length > ROWS_PER_PAGE && (
        <TablePagination
          component="div"
          count={items.length}
          page={page}
          rowsPerPage={ROWS_PER_PAGE}
          rowsPerPageOptions={[]}
          onPageChange={(_event, next) => setPage(next)}
        />
      )}
    </Card>
  );
}
