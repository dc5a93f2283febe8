import type { PropsWithChildren, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, size, space, themedStyles, typography } from '../../lib/theme';
import { useRoom } from '../../lib/use-room';

/** `faded` is a ride that is passed or cancelled. */
export type Track = 'ride' | 'faded' | 'walk';

/** Holds "08:07" with its "+1". */
const TIME_WIDTH = 72;
/** Holds a long word. With less room than this, the platform moves under the name. */
const PLACE_WIDTH = 104;
const LINE = 4;

interface Props extends PropsWithChildren, Pick<ViewProps, 'onLayout'> {
  time?: ReactNode;
  /** The line that comes from the row above, and the one that goes on to the row below. */
  above?: Track;
  below?: Track;
  /** A ring where the traveller boards or leaves, a dot at a stop on the way, and none between stops. */
  marker?: 'ring' | 'dot';
  /** At the right edge: the platform. */
  trailing?: ReactNode;
}

/**
 * One row of a line of stops: time, line and place. Stack the rows with no gap between them.
 * Screen readers skip `time` and `trailing`, so the place's label should speak the whole row.
 */
export function RailLine({ time, above, below, marker, trailing, onLayout, children }: Props) {
  const styles = useStyles();
  const { narrow: stacked, fontScale } = useRoom();
  const faded = above !== 'ride' && below !== 'ride';
  // The time to go by stays level with the marker, also with a struck one below it.
  const { lineHeight } = typography[marker === 'dot' ? 'smallLabel' : 'time'];
  const paddingTop = time ? Math.max(0, MIDDLE - (lineHeight * fontScale) / 2) : 0;
  const timeColumn = (
    <View aria-hidden style={[styles.time, { minWidth: TIME_WIDTH * fontScale, paddingTop }]}>
      {time}
    </View>
  );
  const place = (
    <View
      style={[
        styles.place,
        marker && styles.level,
        { flexBasis: stacked ? '100%' : PLACE_WIDTH * fontScale },
      ]}
    >
      {children}
    </View>
  );
  return (
    <View style={styles.row} onLayout={onLayout}>
      {!stacked && timeColumn}
      <View style={styles.track}>
        <View style={styles.upper}>{above && <Stretch track={above} />}</View>
        <View style={styles.lower}>{below && <Stretch track={below} />}</View>
        {marker && <View style={[styles.marker, styles[marker], faded && styles.fadedMarker]} />}
      </View>
      <View style={styles.body}>
        {stacked ? timeColumn : place}
        {trailing ? (
          <View aria-hidden style={styles.level}>
            {trailing}
          </View>
        ) : null}
        {stacked && place}
      </View>
    </View>
  );
}

function Stretch({ track }: { track: Track }) {
  return <View style={useStyles()[track]} />;
}

const MIDDLE = size.touch / 2;
const circle = (across: number) => ({ top: MIDDLE - across / 2, width: across, height: across });

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row' },
  time: { maxWidth: '100%' },
  level: { alignSelf: 'flex-start', justifyContent: 'center', minHeight: size.touch, maxWidth: '100%' },
  track: { alignItems: 'center', width: space.md, marginRight: space.sm },
  upper: { position: 'absolute', top: 0, height: MIDDLE, maxHeight: '100%', width: LINE, overflow: 'hidden' },
  lower: { position: 'absolute', top: MIDDLE, bottom: 0, width: LINE, overflow: 'hidden' },
  ride: { flex: 1, backgroundColor: colors.accentInk },
  faded: { flex: 1, backgroundColor: colors.outline },
  // iOS dots a border only on all four sides, so this is a wide box of which one side shows.
  walk: {
    flex: 1,
    width: space.md,
    marginBottom: LINE,
    borderWidth: LINE,
    borderStyle: 'dotted',
    borderColor: colors.outline,
  },
  marker: {
    position: 'absolute',
    borderRadius: radius.round,
    borderColor: colors.accentInk,
    backgroundColor: colors.card,
  },
  ring: { ...circle(space.md), borderWidth: LINE },
  dot: { ...circle(10), borderWidth: 2 },
  fadedMarker: { borderColor: colors.outline },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  place: { flexGrow: 1, flexShrink: 1 },
}));
