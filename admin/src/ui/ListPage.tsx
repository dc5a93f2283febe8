import SearchIcon from '@mui/icons-material/Search';
import NoMatchIcon from '@mui/icons-material/SearchOff';
import { Box, Button, Card, InputAdornment, Stack } from '@mui/material';
import { LIMITS } from '@perron/domain/limits';
import type { ReactNode } from 'react';
import {
  DataTable,
  FilterLiveForm,
  ListBase,
  Pagination,
  TextInput,
  useListContext,
  type DataTableProps,
  type SortPayload,
} from 'react-admin';
import { BlankState } from './BlankState';
import { Page, type PageProps } from './Page';
import { Pending } from './Pending';
import { Segments, type Segment } from './Segments';

interface Props extends PageProps {
  sort: SortPayload;
  /** The search field's label. */
  search: string;
  filters?: ReactNode;
  /** Drawn when there is nothing, unless a search is the cause. */
  blank(filter: Partial<Record<string, string>>): ReactNode;
  rowClick: DataTableProps['rowClick'];
}

const Search = ({ label }: { label: string }) => (
  <Box sx={{ flex: '1 1 200px', maxWidth: { sm: 320 } }}>
    <FilterLiveForm debounce={200}>
      <TextInput
        source="q"
        type="search"
        label={false}
        helperText={false}
        placeholder={label}
        slotProps={{
          htmlInput: { 'aria-label': label, maxLength: LIMITS.searchLength, autoComplete: 'off' },
          input: {
            sx: { height: 44 },
            startAdornment: (
              <InputAdornment position="start">
                <SearchIcon />
              </InputAdornment>
            ),
          },
        }}
      />
    </FilterLiveForm>
  </Box>
);

function Rows({ blank, rowClick, children }: Pick<Props, 'blank' | 'rowClick' | 'children'>) {
  const { data, error, refetch, filterValues, setFilters } = useListContext();
  if (error || !data) return <Pending inset error={error ?? null} refetch={refetch} />;
  if (data.length === 0) {
    return (
      (!filterValues.q && blank(filterValues)) || (
        <BlankState icon={NoMatchIcon} title="Nothing matches" hint="Try other words, or another filter.">
          <Button onClick={() => setFilters({})}>Show all</Button>
        </BlankState>
      )
    );
  }
  return (
    <>
      <DataTable
        bulkActionButtons={false}
        rowClick={rowClick}
        size="medium"
        sx={{ overflowX: 'auto', '& table': { minWidth: 720 } }}
      >
        {children}
      </DataTable>
      <Pagination rowsPerPageOptions={[]} />
    </>
  );
}

/** A searchable, paged table. Its children are the columns. */
export const ListPage = ({ sort, search, filters, blank, rowClick, children, ...page }: Props) => (
  // A failure is shown in the table's place, so it needs no notification as well.
  <ListBase sort={sort} perPage={25} queryOptions={{ onError: () => undefined }}>
    <Page {...page}>
      <Card>
        <Stack direction="row" flexWrap="wrap" gap={2} p={2} borderBottom={1} borderColor="divider">
          <Search label={search} />
          <Stack direction="row" flexWrap="wrap" gap={1} ml={{ sm: 'auto' }}>
            {filters}
          </Stack>
        </Stack>
        <Rows {...{ blank, rowClick }}>{children}</Rows>
      </Card>
    </Page>
  </ListBase>
);

/** Sets one filter of the list around it. The segment with an empty value turns it off. */
export function Filter({ name, ...shown }: { name: string; label: string; segments: Segment<string>[] }) {
  const { filterValues, setFilters } = useListContext();
  return (
    <Segments
      {...shown}
      value={filterValues[name] ?? ''}
      onChange={(value) => setFilters({ ...filterValues, [name]: value })}
    />
  );
}
