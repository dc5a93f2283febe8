import { NO_ANSWER } from '@perron/dev-mobile/backend/memory-backend';
import { sampleBackend } from '@perron/dev-mobile/backend/sample-backend';
import { at, NETWORK } from '@perron/dev-mobile/backend/sample-network';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { device } from './support/device';
import { button, press, spokenOptions } from './support/planning';
import { pass, renderApp, setOnline } from './support/render-app';

const QUAY = { type: 'address', label: '12 Harbour Quay', lat: 52.301, lon: 5.2 };

const type = (text) => fireEvent.changeText(screen.getByRole('searchbox'), text);
const asked = ({ backend }) => backend.requestsTo('POST /v1/journeys').map(({ body }) => body);

async function choose(field, name, typed = name) {
  await press(new RegExp(`^${field}:`));
  type(typed);
  await press(name);
}

async function renderFilledIn() {
  const app = await renderApp();
  await choose('From', 'Alder', 'aldr');
  await choose('To', 'Harbour', 'HBR');
  return app;
}

test('says what is missing under each field, and sends nothing', async () => {
  const app = await renderApp();
  await press('Plan');
  expect(screen.getByText('Fill in where you start')).toBeOnTheScreen();
  expect(screen.getByText('Fill in where you are going')).toBeOnTheScreen();
  expect(asked(app)).toEqual([]);
});

test('"now" is the moment Plan is tapped, hours after the form was filled in', async () => {
  const app = await renderFilledIn();
  await press('Swap From and To');
  app.clock.set(at('17:30'));
  await press('Plan');
  expect(asked(app)).toMatchObject([
    { from: { stationId: 'harbour' }, to: { stationId: 'alder' }, dateTime: at('17:30'), mode: 'depart' },
  ]);
  expect(spokenOptions()).toHaveLength(2);
});

test('a recent search survives a restart, and plans from the new now', async () => {
  const app = await renderFilledIn();
  await press('Plan');
  await app.restart();
  app.clock.set(at('18:00'));
  await press('Alder to Harbour');
  expect(asked(app).map(({ dateTime }) => dateTime)).toEqual([at('07:55'), at('18:00')]);
});

test('a double tap on Plan opens Results once', async () => {
  const app = await renderFilledIn();
  const { onClick } = button('Plan').props;
  for (const tap of [{}, {}]) act(() => onClick(tap));
  await press('Back');
  expect(app.pathname()).toBe('/');
});

test('clearing recent searches can be undone', async () => {
  await renderFilledIn();
  await press('Plan');
  await press('Back');
  await press('Clear');
  expect(screen.getByText('Your recent searches will appear here.')).toBeOnTheScreen();
  await press('Undo');
  expect(button('Alder to Harbour')).toBeOnTheScreen();
});

test('offline, Plan is disabled with its reason, while recents and stations stay readable', async () => {
  const app = await renderFilledIn();
  await press('Plan');
  await setOnline(false);
  await app.restart();
  expect(button('Plan')).toBeDisabled();
  expect(screen.getByText(/Planning needs a connection/)).toBeOnTheScreen();
  expect(screen.getByText('Last updated 07:55')).toBeOnTheScreen();
  await press('Alder to Harbour');
  await choose('To', 'Birch');
  expect(asked(app)).toHaveLength(1);

  await setOnline(true);
  await press('Plan');
  expect(asked(app)[1]).toMatchObject({ from: { label: 'Alder' }, to: { label: 'Birch' } });
});

test("the picker uses the station's clock, and says so on a phone abroad", async () => {
  device.timeZone = 'Asia/Tokyo';
  const app = await renderFilledIn();
  await press('Arrive', 'radio');
  await press('Date and time: Now');
  expect(screen.getByText(/Times are local to the station/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Date wheels')).toHaveProp('timeZoneName', 'Europe/Amsterdam');
  fireEvent(screen.getByLabelText('Date wheels'), 'valueChange', {}, new Date(at('23:30', '2027-05-12')));
  await press('Done');
  expect(button('Date and time: Tomorrow 23:30')).toBeOnTheScreen();
  await press('Plan');
  expect(asked(app)).toMatchObject([{ mode: 'arrive', dateTime: at('23:30', '2027-05-12') }]);
});

test("a time out of range is refused, which Android's dialogs let through", async () => {
  await renderApp();
  const os = jest.replaceProperty(Platform, 'OS', 'android');
  await press('Date and time: Now');
  await press('Time: 07:55');
  const [dialog] = DateTimePickerAndroid.open.mock.lastCall;
  expect(dialog).toMatchObject({ mode: 'time', is24Hour: true, timeZoneName: 'Europe/Amsterdam' });
  act(() => dialog.onValueChange({}, new Date(at('06:00', '2027-05-10'))));
  os.restore();
  expect(screen.getByText(/between 24 hours ago and 90 days/)).toBeOnTheScreen();
  expect(button('Done')).toBeDisabled();
});

test('options are remembered, shown as a chip, and sent', async () => {
  const first = await renderApp();
  expect(screen.queryByRole('button', { name: /^Options:/ })).toBeNull();
  await press('Search options');
  await press('Via a station');
  await press('Birch');
  fireEvent(screen.getByRole('switch', { name: 'Step-free' }), 'valueChange', true);
  await press('Direct', 'radio');
  await press('15', 'radio');
  await press('Slow', 'radio');
  await press('Done');

  const app = await first.restart();
  await choose('From', 'Alder');
  await choose('To', 'Harbour');
  expect(button('Options: Via Birch, 15 min to change, Direct only, Slow walk, Step-free')).toBeOnTheScreen();
  await press('Plan');
  expect(asked(app)[0].options).toEqual({
    via: 'birch',
    minTransferMin: 15,
    maxTransfers: 0,
    walkSpeed: 3,
    stepFree: true,
  });
});

describe('the place search', () => {
  test('shows stations at once, and asks for addresses only when typing pauses', async () => {
    const { backend } = await renderApp('/', {
      backend: sampleBackend().on('GET /v1/places', () => ({ places: [QUAY] })),
    });
    await press(/^To:/);
    for (const typed of ['har', 'harb', 'harbo']) {
      type(typed);
      expect(button('Harbour')).toBeOnTheScreen();
      await pass(50);
    }
    await press(QUAY.label);
    expect(button(`To: ${QUAY.label}`)).toBeOnTheScreen();
    expect(backend.requestsTo('GET /v1/places').map(({ params }) => params.q)).toEqual(['harbo']);
  });

  test('keeps its stations when addresses fail', async () => {
    const { backend } = await renderApp('/', {
      backend: sampleBackend().on('GET /v1/places', () => NO_ANSWER),
    });
    await press(/^To:/);
    type('harb');
    expect(await screen.findByText('Addresses did not load.')).toBeOnTheScreen();
    expect(button('Harbour')).toBeOnTheScreen();
    backend.on('GET /v1/places', () => ({ places: [QUAY] }));
    await press('Retry');
    expect(await screen.findByRole('button', { name: QUAY.label })).toBeOnTheScreen();
  });

  test('promises no addresses where the operator has none', async () => {
    const network = { ...NETWORK, features: { ...NETWORK.features, addresses: false } };
    const { backend } = await renderApp('/', {
      backend: sampleBackend().on('GET /v1/network', () => network),
    });
    await press(/^To:/);
    fireEvent.changeText(screen.getByRole('searchbox', { name: 'Station name or code' }), 'quay street');
    await pass(1000);
    expect(screen.getByRole('heading', { name: 'Nothing found' })).toBeOnTheScreen();
    expect(backend.requestsTo('GET /v1/places')).toEqual([]);
  });
});

test('home and a starred station are one tap away, also after a restart', async () => {
  const first = await renderApp('/', {
    backend: sampleBackend().on('GET /v1/places', () => ({ places: [QUAY] })),
  });
  await press(/^From:/);
  await press('Add Elm to favourites');
  await press('Close');
  await press('Set home');
  type('quay');
  await press(QUAY.label);
  expect(button('From: Choose a starting point')).toBeOnTheScreen();

  const app = await first.restart();
  await press('Home');
  await press('Elm');
  await press('Plan');
  expect(asked(app)).toMatchObject([{ from: { stationId: 'elm' }, to: QUAY }]);

  await press('Back');
  await press(/^From:/);
  await press('Remove home');
  await press('Remove Elm from favourites');
  await app.restart();
  expect(screen.queryByRole('button', { name: /^(Home|Elm)$/ })).toBeNull();
});
