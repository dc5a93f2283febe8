import ChatIcon from '@mui/icons-material/ChatBubbleOutline';
import LiftIcon from '@mui/icons-material/ElevatorOutlined';
import HistoryIcon from '@mui/icons-material/History';
import LogoutIcon from '@mui/icons-material/Logout';
import ShopIcon from '@mui/icons-material/StorefrontOutlined';
import TrainIcon from '@mui/icons-material/TrainOutlined';
import WarningIcon from '@mui/icons-material/WarningAmberRounded';
import { Box, ButtonBase, Stack, Typography } from '@mui/material';
import { useLogout } from 'react-admin';
import { NavLink } from 'react-router';
import { useCount } from '../api/queries';
import { session } from '../api/session';
import { RADIUS } from '../theme/tokens';
import { Tag } from '../ui/Tag';
import { inWords } from '../words';
import { Wordmark } from './Wordmark';

const SECTIONS = {
  stations: TrainIcon,
  facilities: LiftIcon,
  shops: ShopIcon,
  disruptions: WarningIcon,
  feedback: ChatIcon,
  changes: HistoryIcon,
};

const frame = {
  position: { md: 'sticky' },
  top: 0,
  flexShrink: 0,
  gap: { xs: 1, md: 3 },
  width: { md: 248 },
  height: { md: '100vh' },
  p: 2,
  pt: { md: 4 },
  overflowY: 'auto',
  bgcolor: 'background.paper',
};

const entry = {
  justifyContent: 'start',
  minWidth: 160,
  gap: 1.5,
  minHeight: 48,
  px: 1.5,
  borderRadius: RADIUS.field,
  typography: 'button',
  color: 'text.secondary',
  whiteSpace: 'nowrap',
  '&:hover': { bgcolor: 'action.hover' },
  '&[aria-current]': { color: 'primary.main', bgcolor: 'background.default' },
};

export function Sidebar() {
  const signOut = useLogout();
  const unread = useCount('feedback', { status: 'new' }) ?? 0;
  return (
    <Stack component="header" sx={frame}>
      <Box px={1}>
        <Wordmark />
      </Box>
      <Stack
        component="nav"
        direction={{ xs: 'row', md: 'column' }}
        flexWrap={{ xs: 'wrap', md: 'nowrap' }}
        flex={1}
      >
        {Object.entries(SECTIONS).map(([name, Icon]) => (
          <ButtonBase key={name} component={NavLink} to={`/${name}`} sx={entry}>
            <Icon />
            <Box component="span" flex={1}>
              {inWords(name)}
            </Box>
            {name === 'feedback' && unread > 0 && (
              <Tag tone="warning">{unread > 99 ? '99+' : `${unread} new`}</Tag>
            )}
          </ButtonBase>
        ))}
        <Typography
          variant="caption"
          color="textSecondary"
          sx={{ display: { xs: 'none', md: 'block' }, mt: 'auto', p: 1.5, pb: 0.5 }}
        >
          {session.email()}
        </Typography>
        <ButtonBase sx={entry} onClick={() => signOut(undefined, undefined, false)}>
          <LogoutIcon />
          Sign out
        </ButtonBase>
      </Stack>
    </Stack>
  );
}
