import { QueryClient } from '@tanstack/react-query';
import { Admin, memoryStore, Resource } from 'react-admin';
import { Route } from 'react-router';
import { authProvider } from './api/auth-provider';
import { dataProvider } from './api/data-provider';
import { ChangeList } from './changes/ChangeList';
import { ImportPage } from './csv/ImportPage';
import { DisruptionEditor } from './disruptions/DisruptionEditor';
import { DisruptionList } from './disruptions/DisruptionList';
import { FacilityEditor } from './facilities/FacilityEditor';
import { FacilityList } from './facilities/FacilityList';
import { FeedbackList } from './feedback/FeedbackList';
import { FeedbackPage } from './feedback/FeedbackPage';
import { Crashed, NotFound } from './shell/DeadEnds';
import { Layout } from './shell/Layout';
import { SignIn } from './shell/SignIn';
import { ShopEditor } from './shops/ShopEditor';
import { ShopList } from './shops/ShopList';
import { StationList } from './stations/StationList';
import { StationPage } from './stations/StationPage';
import { darkTheme, lightTheme } from './theme/theme';

// A failure shows at once with a Retry, rather than after silent retries or a wait for the network.
const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: false, networkMode: 'always' }, mutations: { networkMode: 'always' } },
});

// Yesterday's filter must not hide today's messages.
const store = memoryStore();

export const Panel = () => (
  <Admin
    {...{ authProvider, dataProvider, queryClient, store, lightTheme, darkTheme }}
    layout={Layout}
    loginPage={SignIn}
    catchAll={NotFound}
    error={Crashed}
    authCallbackPage={false}
    requireAuth
    disableTelemetry
  >
    <Resource name="stations" list={StationList} show={StationPage} />
    <Resource name="facilities" list={FacilityList} create={FacilityEditor} edit={FacilityEditor}>
      <Route path="import" element={<ImportPage resource="facilities" />} />
    </Resource>
    <Resource name="shops" list={ShopList} create={ShopEditor} edit={ShopEditor}>
      <Route path="import" element={<ImportPage resource="shops" />} />
    </Resource>
    <Resource name="disruptions" list={DisruptionList} create={DisruptionEditor} edit={DisruptionEditor} />
    <Resource name="feedback" list={FeedbackList} edit={FeedbackPage} />
    <Resource name="changes" list={ChangeList} />
  </Admin>
);
