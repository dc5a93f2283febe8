import { fireEvent, screen } from '@testing-library/react-native';
import { device } from './support/device';
import { renderApp } from './support/render-app';

test('has five labelled tabs', async () => {
  const app = await renderApp();
  expect(screen.getAllByRole('tab')).toHaveLength(5);
  fireEvent.press(screen.getByRole('tab', { name: 'Saved' }));
  expect(await screen.findByRole('tab', { name: 'Saved', selected: true })).toBeOnTheScreen();
  expect(app.pathname()).toBe('/saved');
});

test("speaks the phone's language, also to the server", async () => {
  device.language = 'nl-BE';
  const { backend } = await renderApp();
  expect(screen.getByRole('tab', { name: 'Storingen' })).toBeOnTheScreen();
  expect(backend.requestsTo('GET /v1/stations')[0].headers['Accept-Language']).toBe('nl');
});

test('keeps its install id and the station list across a restart', async () => {
  const app = await renderApp();
  await app.restart();
  expect(app.backend.requestsTo('GET /v1/stations')).toHaveLength(1);
  expect(new Set(app.backend.requests.map(({ headers }) => headers['X-Install-Id'])).size).toBe(1);
});

test('a link to nowhere offers the planner', async () => {
  const app = await renderApp('/no/such/screen');
  fireEvent.press(screen.getByRole('button', { name: 'Plan a journey' }));
  expect(await screen.findByRole('tab', { name: 'Planner' })).toBeOnTheScreen();
  expect(app.pathname()).toBe('/');
});

test('a screen that throws is reported, and Retry brings the app back', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const fault = new Error('The clock stopped');
  const now = jest.fn(() => {
    throw fault;
  });
  const { crashes } = await renderApp('/', { clock: { now } });
  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  expect(crashes.record).toHaveBeenCalledWith(fault);

  now.mockImplementation(Date.now);
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(await screen.findByRole('heading', { name: 'Where to?' })).toBeOnTheScreen();
  logged.mockRestore();
});
