import { View } from 'react-native';

export default function DateTimePicker(props) {
  return <View aria-label="Date wheels" {...props} />;
}

export const DateTimePickerAndroid = { open: jest.fn() };
