const listening = () => jest.fn(() => ({ remove: jest.fn() }));

export const AndroidImportance = { HIGH: 6 };
export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const getPermissionsAsync = jest.fn();
export const requestPermissionsAsync = jest.fn();
export const getDevicePushTokenAsync = jest.fn(async () => ({ data: 'device-token' }));
export const getLastNotificationResponse = jest.fn(() => null);
export const clearLastNotificationResponse = jest.fn();
export const addNotificationReceivedListener = listening();
export const addNotificationResponseReceivedListener = listening();
export const addPushTokenListener = listening();
