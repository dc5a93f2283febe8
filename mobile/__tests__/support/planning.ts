import { sampleBackend } from '@perron/dev-mobile/backend/sample-backend';
import { SAMPLE_QUERY } from '@perron/dev-mobile/backend/sample-journeys';
import { NETWORK } from '@perron/dev-mobile/backend/sample-network';
import { fireEvent, screen } from '@testing-library/react-native';
import { queryParams } from '../../lib/planner/query-params';
import { pass, renderApp } from './render-app';

export const button = (name) => screen.getByRole('button', { name });

export async function press(name, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
  await pass(50);
}

/** What a screen reader says for each option on Results. */
export const spokenOptions = () =>
  screen
    .queryAllByRole('button', { name: /^\d\d:\d\d to \d\d:\d\d/ })
    .map(({ props }) => props.accessibilityLabel);

export const page = (journeys, more = {}) => ({
  journeys,
  disruptions: [],
  notices: [],
  live: NETWORK.live,
  ...more,
});

/** Opens Results from Alder to Harbour, where `answer` plans. */
export function renderResults(answer, query = {}) {
  const backend = sampleBackend().on('POST /v1/journeys', answer);
  return renderApp(`/results?${new URLSearchParams(queryParams({ ...SAMPLE_QUERY, ...query }))}`, {
    backend,
  });
}
