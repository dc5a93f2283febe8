import type { Archive } from './archive';
import { ALIGHTS, BLANK, BOARDS, emptyCalls, settleTimes, type Calls } from './calls';
import { groupRows, IntList, Numbering, rowsOf, scratchInts } from './columns';
import { FEED_LIMITS } from './limits';
import { FeedError, quoted } from './problems';
import type { Stop } from './stops';
import type { Trip, Trips } from './trips';
import { DAY_SECONDS, isTrainNumber, parseCount, parseTime, parsingOnce } from './values';

const FILE = 'stop_times.txt';

export function checkCallCount(count: number): void {
  if (count <= FEED_LIMITS.calls) return;
  const limit = FEED_LIMITS.calls.toLocaleString('en');
  throw new FeedError(
    `The timetable is over the limit of ${limit} stop times. Keep less with GTFS_AGENCIES.`,
  );
}

/** The rows of the kept trips as columns, in the file's order, which may be any. */
async function readRows(archive: Archive, trips: Trips, stops: Map<string, Stop>) {
  const owners = new Numbering([...trips.kept.values()]);
  const headsigns = new Numbering(['']);
  const rows = {
    trip: new IntList(),
    line: new IntList(),
    stop: new IntList(),
    arrival: new IntList(),
    departure: new IntList(),
    flags: new IntList(),
    sequence: new IntList(),
    headsign: new IntList(),
  };
  const timeOf = parsingOnce((text) => (text === '' ? BLANK : parseTime(text)));
  let id: string | undefined;
  let trip: Trip | undefined;
  let owner = 0;
  const reject = (broken: Trip, fault: string) => {
    trip = undefined;
    return trips.reject(broken.id, fault);
  };

  await archive.read(
    {
      file: FILE,
      needs: ['trip_id', 'stop_id', 'stop_sequence', 'arrival_time', 'departure_time'],
      may: ['pickup_type', 'drop_off_type', 'stop_headsign', 'start_pickup_drop_off_window'],
    },
    (row, line) => {
      if (row.trip_id !== id) {
        id = row.trip_id;
        trip = trips.kept.get(id);
        if (trip) owner = owners.indexOf(trip);
        else if (!trips.has(id)) return trips.reject(id, 'this trip is not in trips.txt');
      }
      if (!trip) return;
      if (row.start_pickup_drop_off_window) {
        trips.omit(id, 'onDemand');
        trip = undefined;
        return;
      }

      const stop = stops.get(row.stop_id);
      const sequence = parseCount(row.stop_sequence);
      const arrival = timeOf(row.arrival_time);
      const departure = timeOf(row.departure_time);
      if (!stop) return reject(trip, `stop ${quoted(row.stop_id)} is no usable stop of stops.txt`);
      if (Number.isNaN(sequence))
        return reject(trip, `stop_sequence ${quoted(row.stop_sequence)} is not a whole number`);
      if (Number.isNaN(arrival + departure)) {
        const text = Number.isNaN(arrival) ? row.arrival_time : row.departure_time;
        return reject(trip, `${quoted(text)} is not a time written as HH:MM:SS`);
      }
      if (Math.max(arrival, departure) > FEED_LIMITS.tripDays * DAY_SECONDS) {
        return reject(trip, `this time is over ${FEED_LIMITS.tripDays} days after the service day`);
      }

      let headsign = row.stop_headsign;
      if (headsign && isTrainNumber(headsign)) {
        trip.number ||= headsign;
        headsign = '';
      }
      rows.trip.push(owner);
      rows.line.push(line);
      rows.stop.push(stop.index);
      rows.arrival.push(arrival === BLANK ? departure : arrival);
      rows.departure.push(departure === BLANK ? arrival : departure);
      rows.flags.push(
        (Number(row.pickup_type) === 1 ? 0 : BOARDS) | (Number(row.drop_off_type) === 1 ? 0 : ALIGHTS),
      );
      rows.sequence.push(sequence);
      rows.headsign.push(headsign ? headsigns.indexOf(headsign) : 0);
      checkCallCount(rows.trip.length);
    },
  );
  return { rows, owners: owners.items, headsigns: headsigns.items };
}

/** Gives each kept trip its calls, in order and with every time filled in, or rejects it. */
export async function readStopTimes(archive: Archive, trips: Trips, stops: Map<string, Stop>) {
  const { rows, owners, headsigns } = await readRows(archive, trips, stops);
  const byTrip = groupRows(rows.trip.filled, owners.length, rows.sequence.values);
  const calls: Calls = emptyCalls(rows.trip.length, scratchInts);
  const positions = [...stops.values()];
  const lines: number[] = [];
  let call = 0;

  owners.forEach((trip, owner) => {
    if (!trips.kept.has(trip.id)) return;
    trip.firstCall = call;
    for (const row of rowsOf(byTrip, owner)) {
      calls.stop[call] = rows.stop.values[row];
      calls.arrival[call] = rows.arrival.values[row];
      calls.departure[call] = rows.departure.values[row];
      calls.flags[call] = rows.flags.values[row];
      calls.sequence[call] = rows.sequence.values[row];
      calls.headsign[call] = rows.headsign.values[row];
      lines[call - trip.firstCall] = rows.line.values[row];
      if (call === trip.firstCall || !repeatsLastRow(calls, call)) call++;
    }
    trip.endCall = call;

    if (trip.endCall - trip.firstCall < 2) {
      archive.problems.add(
        'trips.txt',
        trip.line,
        trips.reject(trip.id, `${FILE} has under two stops for it`),
      );
      return;
    }
    const fault = settleTimes(calls, trip, positions);
    if (fault)
      archive.problems.add(FILE, lines[fault.call - trip.firstCall], trips.reject(trip.id, fault.text));
  });
  return { calls, headsigns };
}

const repeatsLastRow = (calls: Calls, call: number) =>
  calls.sequence[call] === calls.sequence[call - 1] &&
  Object.values(calls).every((column) => column[call] === column[call - 1]);
