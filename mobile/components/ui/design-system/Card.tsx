import { Children, Fragment, isValidElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, space, themedStyles } from '../../../lib/theme';
import { Tappable, type TappableProps } from './Tappable';

export function Card({ style, ...rest }: ViewProps) {
  const styles = useStyles();
  return <View {...rest} style={[styles.card, styles.padded, style]} />;
}

export function TappableCard({ style, ...rest }: TappableProps) {
  const styles = useStyles();
  return <Tappable {...rest} style={[styles.card, styles.padded, style]} />;
}

/** A card of rows that run from edge to edge, with a line between them. */
export function RowsCard({ style, children, ...rest }: ViewProps) {
  const styles = useStyles();
  return (
    <View {...rest} style={[styles.card, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = themedStyles((colors) => ({
  card: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  padded: { padding: space.md, gap: space.sm },
  divider: { height: 1, backgroundColor: colors.hairline },
}));
