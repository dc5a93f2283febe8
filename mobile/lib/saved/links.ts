import { router } from 'expo-router';

export const openSavedTrip = (id: string) =>
  router.navigate({ pathname: '/saved-trip/[id]', params: { id } });

export const openSaved = () => router.dismissTo('/saved');

export const openAccount = () => router.dismissTo('/account');

export const openSignIn = () => router.push('/sign-in');
