import bindings, { type transit_realtime as Realtime } from 'gtfs-realtime-bindings';
import protobuf, { type Long } from 'protobufjs';

const { FeedEntity, FeedHeader } = bindings.transit_realtime;

export type TripUpdate = Realtime.ITripUpdate;
export type TripDescriptor = Realtime.ITripDescriptor;
export type StopUpdate = Realtime.TripUpdate.IStopTimeUpdate;
export type StopEvent = Realtime.TripUpdate.IStopTimeEvent;

export const RunRelation = bindings.transit_realtime.TripDescriptor.ScheduleRelationship;
export const CallRelation = bindings.transit_realtime.TripUpdate.StopTimeUpdate.ScheduleRelationship;

/** Its message is our own, and safe to log. */
export class UnusableMessageError extends Error {}

/** A field that was not sent reads as 0 or '', from the prototype. */
export const sent = <Message extends object, Field extends keyof Message>(message: Message, field: Field) =>
  Object.hasOwn(message, field) ? (message[field] ?? undefined) : undefined;

/** A time in seconds since 1970; 0 stands for none. `Number(long)` would go through a string, and is slow. */
export const epochSeconds = (time: number | Long | null | undefined) =>
  (typeof time === 'object' && time ? time.high * 2 ** 32 + (time.low >>> 0) : time) || undefined;

/** For text that reaches travellers. It may end up in a saved trip, and PostgreSQL refuses NUL. */
export const plainText = (text: string | null | undefined) => (text ?? '').replaceAll('\0', '').trim();

const LENGTH_DELIMITED = 2;

/** Each occurrence of one length-delimited field of an encoded message. */
export function* fieldValues<T>(
  bytes: Uint8Array,
  field: number,
  read: (reader: protobuf.Reader) => T,
): Generator<T> {
  const reader = protobuf.Reader.create(bytes);
  try {
    while (reader.pos < reader.len) {
      const tag = reader.uint32();
      if (tag === field * 8 + LENGTH_DELIMITED) yield read(reader);
      else reader.skipType(tag & 7);
    }
  } catch (cause) {
    throw new UnusableMessageError('It is not GTFS-Realtime, or it is cut short.', { cause });
  }
}

/** The fields of a FeedMessage. */
const HEADER = 1;
const ENTITY = 2;

export function timestampOf(message: Uint8Array): number | undefined {
  const [header] = fieldValues(message, HEADER, (reader) => FeedHeader.decodeDelimited(reader));
  if (!header) throw new UnusableMessageError('It has no GTFS-Realtime header.');
  if (header.incrementality !== FeedHeader.Incrementality.FULL_DATASET) {
    throw new UnusableMessageError('It is DIFFERENTIAL, and only FULL_DATASET feeds are read.');
  }
  return epochSeconds(header.timestamp);
}

/** One at a time: a large message that is decoded whole spends most of its time in garbage collection. */
export const entitiesOf = (message: Uint8Array) =>
  fieldValues(message, ENTITY, (reader) => FeedEntity.decodeDelimited(reader));
