import { toMs, type Moment } from '@perron/domain/time';
import bindings, { type transit_realtime as Realtime } from 'gtfs-realtime-bindings';

const { FeedMessage } = bindings.transit_realtime;

/** A GTFS-Realtime entity without its id, in the form that `FeedMessage.fromObject` reads. */
export type LiveEntity = { tripUpdate: object } | { alert: object };

export interface CallUpdate {
  /** A feed written with `GtfsFeed` numbers each trip's calls from 1. */
  sequence?: number;
  stopId?: string;
  delayMin?: number;
  time?: Moment;
  state?: keyof typeof Realtime.TripUpdate.StopTimeUpdate.ScheduleRelationship;
  assignedStopId?: string;
}

export interface RunUpdate {
  tripId: string;
  day?: string;
  routeId?: string;
  state?: keyof typeof Realtime.TripDescriptor.ScheduleRelationship;
  calls?: CallUpdate[];
}

/** English, or by language. */
type Words = string | Record<string, string>;

export interface AlertNotice {
  title: Words;
  advice?: Words;
  cause?: keyof typeof Realtime.Alert.Cause;
  effect?: keyof typeof Realtime.Alert.Effect;
  start?: Moment;
  end?: Moment;
  about?: Realtime.IEntitySelector[];
}

const seconds = (moment: Moment | undefined) =>
  moment === undefined ? moment : Math.floor(toMs(moment) / 1000);

const translated = (words: Words | undefined) =>
  words && {
    translation: Object.entries(typeof words === 'string' ? { en: words } : words).map(
      ([language, text]) => ({
        language,
        text,
      }),
    ),
  };

function stopTimeUpdate({ sequence, stopId, delayMin, time, state, assignedStopId }: CallUpdate): object {
  const delay = delayMin === undefined ? undefined : Math.round(delayMin * 60);
  const event = delay === undefined && time === undefined ? undefined : { delay, time: seconds(time) };
  return {
    stopSequence: sequence,
    stopId,
    arrival: event,
    departure: event,
    scheduleRelationship: state,
    stopTimeProperties: assignedStopId && { assignedStopId },
  };
}

export const runUpdate = ({ tripId, day, routeId, state, calls = [] }: RunUpdate): LiveEntity => ({
  tripUpdate: {
    trip: { tripId, routeId, startDate: day?.replaceAll('-', ''), scheduleRelationship: state },
    stopTimeUpdate: calls.map(stopTimeUpdate),
  },
});

/** The whole run is this late. */
export const delayed = (tripId: string, delayMin: number, day?: string) =>
  runUpdate({ tripId, day, calls: [{ sequence: 1, delayMin }] });

export const cancelled = (tripId: string, day?: string) => runUpdate({ tripId, day, state: 'CANCELED' });

export const alert = ({ title, advice, cause, effect, start, end, about }: AlertNotice): LiveEntity => ({
  alert: {
    headerText: translated(title),
    descriptionText: translated(advice),
    cause,
    effect,
    activePeriod: (start ?? end) ? [{ start: seconds(start), end: seconds(end) }] : [],
    informedEntity: about,
  },
});

export const liveMessage = (entities: LiveEntity[], timestamp: Moment): Uint8Array =>
  FeedMessage.encode(
    FeedMessage.fromObject({
      header: { gtfsRealtimeVersion: '2.0', timestamp: seconds(timestamp) },
      entity: entities.map((entity, index) => ({ id: String(index), ...entity })),
    }),
  ).finish();
