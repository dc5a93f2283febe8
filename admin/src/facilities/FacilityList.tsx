import { Stack } from '@mui/material';
import type { FacilityRecord } from '@perron/domain/editing';
import { FacilityCategory } from '@perron/domain/station-content';
import { DataTable } from 'react-admin';
import { ContentActions } from '../csv/ContentActions';
import { BlankState } from '../ui/BlankState';
import { LastChangedColumn, RowLink, SecondLine } from '../ui/cells';
import { Filter, ListPage } from '../ui/ListPage';
import { RingedIcon } from '../ui/RingedIcon';
import { allOr, inWords } from '../words';
import { FACILITY_ICONS } from './FacilityLine';

const Column = DataTable.Col<FacilityRecord>;

export const FacilityList = () => (
  <ListPage
    title="Facilities"
    intro="Toilets, lifts and more, at every station."
    search="Station or text"
    sort={{ field: 'stationName', order: 'ASC' }}
    rowClick="edit"
    actions={<ContentActions resource="facilities" noun="facility" />}
    filters={<Filter name="category" label="Category" segments={allOr(FacilityCategory.options)} />}
    blank={({ category }) =>
      !category && (
        <BlankState
          icon={FACILITY_ICONS.lifts}
          title="No facilities yet"
          hint="Add one, or import them all from a spreadsheet."
        />
      )
    }
  >
    <Column
      source="category"
      label="Facility"
      render={({ id, category }) => (
        <Stack direction="row" alignItems="center" gap={1.5} whiteSpace="nowrap">
          <RingedIcon icon={FACILITY_ICONS[category]} size={32} />
          <RowLink to={`/facilities/${id}`}>{inWords(category)}</RowLink>
        </Stack>
      )}
    />
    <Column source="stationName" label="Station" sx={{ minWidth: 180 }} />
    <Column
      label="Description and location"
      render={({ description, location }) => (
        <>
          {description}
          <SecondLine>{location}</SecondLine>
        </>
      )}
    />
    <LastChangedColumn />
  </ListPage>
);
