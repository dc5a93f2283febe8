import { useEffect } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import { announce } from '../../../lib/announce';

interface Props extends ViewProps {
  text: string;
}

/** A screen reader says `text` for everything inside, which must hold no control. */
export function Spoken({ text, ...rest }: Props) {
  return <View accessible role="group" aria-label={text} {...rest} />;
}

/** A screen reader says `text` when it appears or changes. Browsers do so for any alert. */
export function Announced({ text, ...rest }: Props) {
  useEffect(() => {
    if (Platform.OS !== 'web') announce(text);
  }, [text]);
  return <View role="alert" {...rest} />;
}
