import { Box } from '@mui/material';
import type { ReactNode } from 'react';
import { NetworkGate } from './network';
import { Sidebar } from './Sidebar';

export const Layout = ({ children }: { children: ReactNode }) => (
  <Box sx={{ display: { md: 'flex' }, minHeight: '100vh' }}>
    <Sidebar />
    <Box
      component="main"
      sx={{ flex: 1, minWidth: 0, maxWidth: 1240, mx: 'auto', p: { xs: 2, md: 4 }, pb: 6 }}
    >
      <NetworkGate>{children}</NetworkGate>
    </Box>
  </Box>
);
