import { PUSH_CHANNEL_ID, PushData } from '@perron/domain/saved-trip';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '../i18n';
import type { PushChannel, PushPermission } from './push-channel';

async function permissionState(): Promise<PushPermission> {
  // Not by `status`, which on Android 13 is `denied` before anyone was asked.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function deviceToken(): Promise<string | null> {
  // Android shows its prompt only to an app that has a channel.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(PUSH_CHANNEL_ID, {
      name: i18n.t('account.alerts.all'),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  if ((await permissionState()) === 'undetermined') await Notifications.requestPermissionsAsync();
  if ((await permissionState()) !== 'granted') return null;
  return (await Notifications.getDevicePushTokenAsync()).data;
}

const onMessage: PushChannel['onMessage'] = (handler) => {
  function pass(event: 'arrived' | 'tapped', { request }: Notifications.Notification) {
    const { data } = PushData.safeParse(request.content.data);
    if (data) handler({ event, data });
  }

  function passTap({ notification }: Notifications.NotificationResponse) {
    Notifications.clearLastNotificationResponse();
    pass('tapped', notification);
  }

  const subscriptions = [
    Notifications.addNotificationReceivedListener((notification) => pass('arrived', notification)),
    Notifications.addNotificationResponseReceivedListener(passTap),
    Notifications.addPushTokenListener(({ data }) => handler({ event: 'token', token: data })),
  ];
  const startingTap = Notifications.getLastNotificationResponse();
  if (startingTap) passTap(startingTap);
  return () => subscriptions.forEach((subscription) => subscription.remove());
};

/** Pushes straight from APNs or FCM, to the phone's own token. */
export function devicePush(): PushChannel {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return { register: () => deviceToken().catch(() => null), onMessage, permissionState };
}
