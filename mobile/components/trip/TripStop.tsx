import { delayMinutes } from '@perron/domain/delay';
import { MINUTE_MS, toMs } from '@perron/domain/time';
import type { Call } from '@perron/domain/trip';
import { View, type ViewProps } from 'react-native';
import { shownMoment } from '../../lib/format/formatter';
import { useJourneyWords } from '../../lib/journey/journey-words';
import { stopsBetween } from '../../lib/journey/stops';
import { radius, space, themedStyles } from '../../lib/theme';
import { LiveTime, PlatformSign, RailLine, Row, StationLink, StatusTag, Text, type Track } from '../ui';

/** A shorter wait is not worth a second time, except at the traveller's own station. */
const LONG_WAIT_MS = 3 * MINUTE_MS;

interface Props extends Pick<ViewProps, 'onLayout'> {
  call: Call;
  day: string;
  old: boolean;
  tapped: boolean;
  end: boolean;
  passed: boolean;
  /** The first stop without a live time after one that has it. It must not seem to have made up the delay. */
  liveEnds: boolean;
  above?: Track;
  below?: Track;
}

export function TripStop({ call, day, old, tapped, end, passed, liveEnds, above, below, onLayout }: Props) {
  const styles = useStyles();
  const words = useJourneyWords();
  const [stop] = stopsBetween([call]);
  if (!stop) return null;

  const { cancelled, plannedArr, expectedArr } = call;
  const timeZone = words.zone(stop);
  const tagged = tapped || cancelled || liveEnds;
  const minor = !tapped && !end;
  const arrival = shownMoment(plannedArr ? { planned: plannedArr, expected: expectedArr } : stop);
  const waitMs = cancelled ? 0 : toMs(shownMoment(stop)) - toMs(arrival);
  const arrives =
    waitMs >= (tapped ? MINUTE_MS : LONG_WAIT_MS) &&
    words.t('departures.trip.arrival', { time: words.format.time(arrival, timeZone) });
  const spoken = [
    words.spokenStop(stop, call.plannedDep ? 'calls' : 'arrives'),
    arrives && `${arrives}.`,
    passed && !cancelled && words.t('departures.trip.passed'),
  ];

  return (
    <View onLayout={onLayout} style={tapped && styles.tapped}>
      <RailLine
        above={above}
        below={below}
        marker={minor ? 'dot' : 'ring'}
        time={<LiveTime {...stop} timeZone={timeZone} sinceDay={day} small={minor} muted={passed} />}
        trailing={!cancelled && <PlatformSign platforms={call} small={minor} />}
      >
        <StationLink
          stationId={call.stationId}
          name={call.name}
          spoken={spoken.filter(Boolean).join(' ')}
          variant={minor ? 'small' : 'label'}
          color={passed || cancelled ? 'muted' : 'ink'}
          struck={cancelled}
        />
        {(tagged || arrives) && (
          <Row style={styles.underName}>
            {tagged && (
              <StatusTag
                delayMin={delayMinutes(stop.planned, stop.expected)}
                cancelled={cancelled}
                usual={old ? 'hidden' : 'tag'}
              />
            )}
            {arrives && (
              <Text variant="small" color="muted" aria-hidden>
                {arrives}
              </Text>
            )}
          </Row>
        )}
      </RailLine>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tapped: {
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.field,
    backgroundColor: colors.paper,
  },
  underName: { marginTop: -space.sm, marginBottom: space.sm, pointerEvents: 'none' },
}));
