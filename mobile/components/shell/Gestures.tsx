import { createContext, use, type PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useDrawn } from '../../lib/use-drawn';

const GesturesReady = createContext(false);

/** False for the app's first frame, because the gesture and animation libraries are slow to start. */
export const useGesturesReady = () => use(GesturesReady);

export function Gestures({ children }: PropsWithChildren) {
  return (
    <GestureHandlerRootView>
      <GesturesReady value={useDrawn()}>{children}</GesturesReady>
    </GestureHandlerRootView>
  );
}
