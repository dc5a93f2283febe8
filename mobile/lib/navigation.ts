import { router } from 'expo-router';

/** A screen that a link opened may have nothing behind it. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

export const openStation = (id: string) => router.push({ pathname: '/station/[id]', params: { id } });
