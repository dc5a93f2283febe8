import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { devicePush } from '../device-push';

const DATA = { savedTripId: 'trip', reason: 'delay' };
const tapOn = (data) => ({ notification: { request: { content: { data } } } });

function answerPrompt(before, after) {
  Notifications.getPermissionsAsync.mockResolvedValue(before);
  Notifications.requestPermissionsAsync.mockImplementation(
    async () => void Notifications.getPermissionsAsync.mockResolvedValue(after),
  );
}

afterEach(() => jest.clearAllMocks());

test('Android 13 says denied before it has asked: the channel is made, and then it asks', async () => {
  const system = jest.replaceProperty(Platform, 'OS', 'android');
  answerPrompt({ status: 'denied', granted: false, canAskAgain: true }, { granted: true });
  expect(await devicePush().register()).toBe('device-token');
  const [channel, prompt] = [
    Notifications.setNotificationChannelAsync,
    Notifications.requestPermissionsAsync,
  ];
  expect(channel).toHaveBeenCalledWith('trips', expect.objectContaining({ name: 'Trip alerts' }));
  expect(channel.mock.invocationCallOrder[0]).toBeLessThan(prompt.mock.invocationCallOrder[0]);
  system.restore();
});

test('once denied for good, it does not ask and has no token', async () => {
  answerPrompt({ granted: false, canAskAgain: false });
  expect(await devicePush().permissionState()).toBe('denied');
  expect(await devicePush().register()).toBeNull();
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('a failed registration gives no token', async () => {
  answerPrompt({ granted: true });
  Notifications.getDevicePushTokenAsync.mockRejectedValueOnce(new Error('E_REGISTRATION_FAILED'));
  expect(await devicePush().register()).toBeNull();
});

test('passes on the tap that started the app, once, and ignores pushes that are not about a trip', () => {
  const handler = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(tapOn(DATA));
  devicePush().onMessage(handler);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](tapOn({ offer: 'tickets' }));
  expect(handler.mock.calls).toEqual([[{ event: 'tapped', data: DATA }]]);
});
