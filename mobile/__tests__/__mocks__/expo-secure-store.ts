import AsyncStorage from '@react-native-async-storage/async-storage';

// Beside the app's own keys, so that it is cleared with them before each test.
export const getItemAsync = (key) => AsyncStorage.getItem(`keychain.${key}`);
export const setItemAsync = (key, text) => AsyncStorage.setItem(`keychain.${key}`, text);
