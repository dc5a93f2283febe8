import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from 'expo-secure-store';

// A backup must not carry a session to another phone, and iOS may start the app while the phone is locked.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secretStorage = {
  getItem: (key: string) => getItemAsync(key, OPTIONS),
  setItem: (key: string, text: string) => setItemAsync(key, text, OPTIONS),
};
