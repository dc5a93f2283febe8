import AddIcon from '@mui/icons-material/Add';
import ChevronIcon from '@mui/icons-material/ChevronRight';
import WarningIcon from '@mui/icons-material/WarningAmberRounded';
import { Box, Button, ButtonBase, Typography } from '@mui/material';
import type { StationRecord } from '@perron/domain/editing';
import { facilitiesByCategory } from '@perron/domain/station-content';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { History } from '../changes/History';
import { FacilityLine } from '../facilities/FacilityLine';
import { addPath } from '../paths';
import { ShopLine } from '../shops/ShopLine';
import { Columns, Page, Section } from '../ui/Page';
import { Routed } from '../ui/Routed';
import { counted, inWords } from '../words';
import { MoveContent } from './MoveContent';
import { StepFreeSection } from './StepFree';

const row = {
  width: 1,
  gap: 1,
  py: 1.5,
  pr: 2,
  pl: 3,
  '&:hover': { bgcolor: 'action.hover' },
  '&&:focus-visible': { outlineOffset: -2 },
};

interface RecordsProps<Item> {
  station: StationRecord;
  resource: string;
  noun: string;
  records: Item[];
  children(record: Item): ReactNode;
}

const Records = <Item extends { id: string }>({
  station,
  resource,
  noun,
  records,
  children,
}: RecordsProps<Item>) => (
  <Section
    title={inWords(resource)}
    action={
      !station.gone && (
        <Button component={Link} to={addPath(resource, station.id)} startIcon={<AddIcon />}>
          Add {noun}
        </Button>
      )
    }
  >
    {records.length === 0 ? (
      <Typography color="textSecondary">
        {station.gone ? 'None.' : 'None yet. Travellers read “No information yet”.'}
      </Typography>
    ) : (
      <Box component="ul" sx={{ m: -3, mt: 0, p: 0, listStyle: 'none' }}>
        {records.map((record) => (
          <Box key={record.id} component="li" borderTop={1} borderColor="divider">
            <ButtonBase component={Link} to={`/${resource}/${record.id}`} sx={row}>
              {children(record)}
              <ChevronIcon sx={{ color: 'text.secondary' }} />
            </ButtonBase>
          </Box>
        ))}
      </Box>
    )}
  </Section>
);

const Station = ({ station }: { station: StationRecord }) => (
  <Page
    title={station.name}
    intro={
      station.gone ? station.code : `${station.code} · ${counted(station.dailyDepartures, 'departure')} a day`
    }
    back={{ to: '/stations', label: 'Stations' }}
    actions={
      !station.gone && (
        <Button
          variant="outlined"
          component={Link}
          to={addPath('disruptions', station.id)}
          startIcon={<WarningIcon />}
        >
          Write a disruption
        </Button>
      )
    }
  >
    <Columns
      aside={
        <>
          {!station.gone && <StepFreeSection station={station} />}
          <History stationId={station.id} />
        </>
      }
    >
      {station.gone && <MoveContent stationId={station.id} />}
      <Records
        station={station}
        resource="facilities"
        noun="facility"
        records={facilitiesByCategory(station.facilities).flatMap(({ facilities }) => facilities)}
      >
        {(facility) => <FacilityLine {...facility} />}
      </Records>
      <Records station={station} resource="shops" noun="shop" records={station.shops}>
        {(shop) => <ShopLine {...shop} timeZone={station.timeZone} />}
      </Records>
    </Columns>
  </Page>
);

export const StationPage = () => (
  <Routed<StationRecord>>{(station) => <Station key={station.id} station={station} />}</Routed>
);
