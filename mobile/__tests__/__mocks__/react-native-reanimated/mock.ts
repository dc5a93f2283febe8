// Expo Router's test library puts this module in Reanimated's place, and it lacks this hook.
module.exports = { ...jest.requireActual('react-native-reanimated/mock'), useReducedMotion: () => false };
