import ShopIcon from '@mui/icons-material/StorefrontOutlined';
import { Box } from '@mui/material';
import type { ShopRecord } from '@perron/domain/editing';
import { Fragment } from 'react';
import { DataTable } from 'react-admin';
import { ContentActions } from '../csv/ContentActions';
import { BlankState } from '../ui/BlankState';
import { LastChangedColumn, RowLink, SecondLine } from '../ui/cells';
import { ListPage } from '../ui/ListPage';
import { weekInBrief } from './hours';

const Column = DataTable.Col<ShopRecord>;

const Hours = ({ openingHours }: Pick<ShopRecord, 'openingHours'>) =>
  openingHours.length === 0 ? (
    <SecondLine>Hours unknown</SecondLine>
  ) : (
    <Box sx={{ display: 'grid', gridTemplateColumns: '76px auto', fontVariantNumeric: 'tabular-nums' }}>
      {weekInBrief(openingHours).map(({ days, hours }) => (
        <Fragment key={days}>
          <SecondLine>{days}</SecondLine>
          <span>{hours}</span>
        </Fragment>
      ))}
    </Box>
  );

export const ShopList = () => (
  <ListPage
    title="Shops"
    intro="Shops and their opening hours, at every station."
    search="Station, name or category"
    sort={{ field: 'stationName', order: 'ASC' }}
    rowClick="edit"
    actions={<ContentActions resource="shops" noun="shop" />}
    blank={() => (
      <BlankState
        icon={ShopIcon}
        title="No shops yet"
        hint="Add one, or import them all from a spreadsheet."
      />
    )}
  >
    <Column
      source="name"
      label="Shop"
      render={({ id, name, category }) => (
        <>
          <RowLink to={`/shops/${id}`}>{name}</RowLink>
          <SecondLine>{category}</SecondLine>
        </>
      )}
    />
    <Column source="stationName" label="Station" sx={{ minWidth: 180 }} />
    <Column
      label="Opening hours"
      sx={{ minWidth: 220 }}
      render={({ openingHours }) => <Hours openingHours={openingHours} />}
    />
    <LastChangedColumn />
  </ListPage>
);
