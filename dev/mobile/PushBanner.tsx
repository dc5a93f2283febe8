import { PushData } from '@perron/domain/saved-trip';
import { Icon, IconButton, Tappable, Text } from '@perron/mobile/components/ui';
import { palettes, radius, SchemeContext, size, space } from '@perron/mobile/lib/theme';
import { useEffect, useState } from 'react';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import type { StandInPush } from './push';
import { followPushes, type StreamedPush } from './push-stream';

/** Opening the app at `?tapped-push=<a push's data>` stands in for a tap that starts it. */
async function tapFromLink(push: StandInPush) {
  const link = await Linking.getInitialURL();
  const json = link && new URL(link).searchParams.get('tapped-push');
  if (json) push.emit({ event: 'tapped', data: PushData.parse(JSON.parse(json)) });
}

/** Draws what the phone's system would: this device's newest push, until it is tapped or dismissed. */
export function PushBanner({ push, serverUrl }: { push: StandInPush; serverUrl: string }) {
  const [shown, setShown] = useState<StreamedPush>();

  useEffect(() => void tapFromLink(push), [push]);
  useEffect(
    () =>
      followPushes(serverUrl, async (sent) => {
        if (sent.token !== (await push.currentToken())) return;
        setShown(sent);
        push.emit({ event: 'arrived', data: sent.data });
      }),
    [push, serverUrl],
  );

  if (!shown) return null;
  return (
    <SchemeContext value="dark">
      <View style={styles.place}>
        <View role="alert" aria-label="Push notification" style={styles.banner}>
          <Tappable
            onPress={() => {
              setShown(undefined);
              push.emit({ event: 'tapped', data: shown.data });
            }}
            style={styles.message}
          >
            <Icon name="bell-ring-outline" />
            <View style={styles.words}>
              <Text variant="smallLabel">{shown.title}</Text>
              <Text variant="small">{shown.text}</Text>
            </View>
          </Tappable>
          <IconButton icon="close" color="muted" label="Dismiss" onPress={() => setShown(undefined)} />
        </View>
      </View>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    top: Platform.OS === 'web' ? 0 : size.control,
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.page,
    padding: space.sm,
  },
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: palettes.dark.outline,
    backgroundColor: palettes.dark.card,
  },
  message: { flex: 1, flexDirection: 'row', gap: space.md, padding: space.md, paddingRight: 0 },
  words: { flex: 1 },
});
