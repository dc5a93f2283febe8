import BikeIcon from '@mui/icons-material/PedalBike';
import TicketIcon from '@mui/icons-material/ConfirmationNumberOutlined';
import LiftIcon from '@mui/icons-material/ElevatorOutlined';
import AssistanceIcon from '@mui/icons-material/SupportAgent';
import ToiletsIcon from '@mui/icons-material/Wc';
import { Stack, Typography } from '@mui/material';
import type { Facility } from '@perron/domain/station-content';
import { SecondLine } from '../ui/cells';
import { RingedIcon } from '../ui/RingedIcon';
import { inWords } from '../words';

export const FACILITY_ICONS = {
  toilets: ToiletsIcon,
  lifts: LiftIcon,
  bike_parking: BikeIcon,
  ticket_machines: TicketIcon,
  assistance_point: AssistanceIcon,
};

export const FacilityLine = ({ category, description, location }: Omit<Facility, 'id' | 'stationId'>) => (
  <Stack direction="row" flex={1} alignItems="center" gap={2}>
    <RingedIcon icon={FACILITY_ICONS[category]} />
    <div>
      <Typography variant="subtitle1">{inWords(category)}</Typography>
      <SecondLine>{[description, location].filter(Boolean).join(' · ')}</SecondLine>
    </div>
  </Stack>
);
