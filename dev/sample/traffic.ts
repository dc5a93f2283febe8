import { HOUR_MS, localDay, localMoment, MINUTE_MS, shiftDay, type Clock } from '@perron/domain/time';
import { cancelled, runUpdate, type LiveEntity } from '../feeds/live-message';
import { everydayAlerts, everydayIncident, type Incident } from './incidents';
import { SAMPLE_ZONE } from './timetable';
import { SAMPLE_TRIPS, type SampleTrip } from './trips';

const REPORTED_AHEAD_MIN = 240;
const REPORTED_AFTER_MIN = 30;

const otherSide = (stopId: string) =>
  stopId.replace(/\d+$/, (side) => String(Number(side) + (Number(side) % 2 ? 1 : -1)));

function update({ id, calls }: SampleTrip, day: string, incident: Incident): LiveEntity {
  if (incident.cancelled) return cancelled(id, day);
  const { delayMin = 0, movedAt } = incident;
  return runUpdate({
    tripId: id,
    day,
    calls: calls.flatMap(({ stationId, stopId }, index) => {
      const assignedStopId = stationId === movedAt ? otherSide(stopId) : undefined;
      return index === 0 || assignedStopId ? [{ sequence: index + 1, delayMin, assignedStopId }] : [];
    }),
  });
}

/** What the sample railway's live feed says: an ordinary day, and the incidents caused from the dev console. */
export class SampleTraffic {
  readonly #caused = new Map<string, Incident>();

  constructor(private readonly clock: Clock) {}

  cause(tripId: string, day: string, incident: Incident): void {
    this.#caused.set(`${day} ${tripId}`, { ...this.#caused.get(`${day} ${tripId}`), ...incident });
  }

  entities = (): LiveEntity[] => {
    const nowMs = this.clock.now();
    const today = localDay(nowMs, SAMPLE_ZONE);
    return [
      ...[-1, 0, 1].flatMap((shift) => this.#updatesOn(shiftDay(today, shift), nowMs)),
      ...everydayAlerts(nowMs),
    ];
  };

  #updatesOn(day: string, nowMs: number): LiveEntity[] {
    const nowMin = (nowMs - (localMoment(day, '12:00', SAMPLE_ZONE) - 12 * HOUR_MS)) / MINUTE_MS;
    return SAMPLE_TRIPS.flatMap((trip) => {
      const caused = this.#caused.get(`${day} ${trip.id}`);
      const isNear =
        trip.calls[0].departureMin < nowMin + REPORTED_AHEAD_MIN &&
        trip.calls[trip.calls.length - 1].arrivalMin > nowMin - REPORTED_AFTER_MIN;
      return caused || isNear ? [update(trip, day, { ...everydayIncident(trip), ...caused })] : [];
    });
  }
}
