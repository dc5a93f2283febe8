import { backendWithBoards } from '@perron/dev-mobile/backend/sample-boards';
import { STATIONS } from '@perron/dev-mobile/backend/sample-network';
import { screen } from '@testing-library/react-native';
import { button } from './support/planning';
import { renderApp } from './support/render-app';

test('facilities are grouped by category, and a shop without hours is not called closed', async () => {
  const at = { stationId: 'alder' };
  const backend = backendWithBoards().on('GET /v1/stations/:id', () => ({
    station: STATIONS.alder,
    facilities: [
      { ...at, id: '1', category: 'toilets', description: 'Free', location: 'Hall' },
      { ...at, id: '2', category: 'lifts', description: '', location: '' },
      { ...at, id: '3', category: 'toilets', description: '', location: 'Platform 1' },
    ],
    shops: [{ ...at, id: '4', name: 'Bloom', category: '', openingHours: [] }],
  }));
  await renderApp('/station/alder', { backend });
  for (const name of ['Toilets. Free, Hall. Platform 1.', 'Lifts.', 'Bloom, Hours unknown.'])
    expect(screen.getByRole('group', { name })).toBeOnTheScreen();
  expect(screen.getByText('Step-free: yes')).toBeOnTheScreen();
  expect(button(/^08:00 IC 215 to Harbour/)).toBeOnTheScreen();
});

test('a station without content says so, and unknown access does not pass for yes', async () => {
  await renderApp('/station/birch', { backend: backendWithBoards() });
  expect(screen.getAllByText('No information yet')).toHaveLength(2);
  expect(screen.getByText('Step-free: unknown')).toBeOnTheScreen();
});

test('a station that has left the timetable offers no board', async () => {
  await renderApp('/station/gone', { backend: backendWithBoards() });
  expect(screen.getByText('Station not found')).toBeOnTheScreen();
  expect(screen.queryByText('All departures')).toBeNull();
});
