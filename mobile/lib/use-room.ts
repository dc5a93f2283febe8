import { useWindowDimensions } from 'react-native';

/** What the screen has room for, at the traveller's text size. */
export function useRoom() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    fontScale,
    /** Time, name and platform do not fit side by side. */
    narrow: width / fontScale < 300,
    /** A header that stayed in place would leave too little to scroll in. */
    low: height / fontScale < 650,
  };
}
