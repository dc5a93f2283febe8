import { useQuery } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';
import { useServices } from '../services';

export function usePushPermission() {
  const { push } = useServices();
  const { data, refetch } = useQuery({
    queryKey: ['push-permission'],
    queryFn: () => push.permissionState(),
    networkMode: 'always',
    staleTime: Infinity,
    // The traveller may be coming back from the system's settings.
    refetchOnWindowFocus: 'always',
  });

  async function ask() {
    if ((await push.permissionState()) !== 'undetermined') return;
    await push.register();
    await refetch();
  }

  return {
    permission: data,
    /** Shows the system's prompt, unless that has been answered for good. */
    ask,
    /** The prompt, or else the system's settings, of which a browser has none. */
    enable: () => (data === 'denied' ? openSettings().catch(() => undefined) : ask()),
  };
}
