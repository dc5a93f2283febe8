import type { PushChannel, PushMessage, PushPermission } from '@perron/mobile/lib/push/push-channel';
import AsyncStorage from '@react-native-async-storage/async-storage';

const TOKEN_KEY = 'stand-in.push-token';
const REFUSED_KEY = 'stand-in.push-refused';

export type StandInPush = ReturnType<typeof standInPush>;

/** A push channel with a made-up token. `answer` is what the traveller says to the permission prompt. */
export function standInPush(answer: 'granted' | 'denied' = 'granted') {
  const handlers = new Set<(message: PushMessage) => void>();
  const unheard: PushMessage[] = [];
  let token: string | null = null;
  let prompts = 0;

  // A stored token is a permission given before a reload.
  const currentToken = async () => (token ??= await AsyncStorage.getItem(TOKEN_KEY));

  async function permissionState(): Promise<PushPermission> {
    if (await currentToken()) return 'granted';
    return (await AsyncStorage.getItem(REFUSED_KEY)) ? 'denied' : 'undetermined';
  }

  const channel: PushChannel = {
    permissionState,

    async register() {
      if ((await permissionState()) !== 'undetermined') return token;
      prompts += 1;
      if (answer === 'denied') {
        await AsyncStorage.setItem(REFUSED_KEY, 'yes');
        return null;
      }
      token = `stand-in-${Math.random().toString(36).slice(2)}`;
      await AsyncStorage.setItem(TOKEN_KEY, token);
      return token;
    },

    onMessage(handler) {
      handlers.add(handler);
      unheard.splice(0).forEach(handler);
      return () => void handlers.delete(handler);
    },
  };

  return {
    ...channel,
    currentToken,
    prompts: () => prompts,

    /** A message from before the app listens is kept for it, like the tap that starts a real app. */
    emit(message: PushMessage) {
      if (handlers.size === 0) unheard.push(message);
      for (const handler of handlers) handler(message);
    },
  };
}
