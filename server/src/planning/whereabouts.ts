import { isRide, type Journey } from '@perron/domain/journey';
import { departureMs } from '@perron/domain/journey-state';
import type { JourneyPart, RidePart } from '../journeys/describe';
import { partsOf } from '../journeys/locate';
import { RunView } from '../live/run-view';
import type { Snapshot } from '../live/snapshot';
import type { Aboard } from '../router/find-way-on';
import { dayOrigin } from '../timetable/calendar';
import { ALIGHTS } from '../timetable/timetable';

export interface Whereabouts {
  /** All that lies before `ride`. */
  behind: JourneyPart[];
  /** The last that the traveller has boarded. */
  ride: RidePart;
  /** Where they may be on it, likeliest first. */
  places: Aboard[];
}

function lastWayOff(view: RunView): number {
  let position = view.last;
  while (position > 0 && (!view.serves(position, ALIGHTS) || view.isSkipped(position))) position--;
  return position;
}

function placesOn(snapshot: Snapshot, ride: RidePart, staysOn: boolean, nowMs: number): Aboard[] {
  const { trip, day, to } = ride;
  const view = new RunView(snapshot, ride);
  const { departure } = view.live ?? view.planned;
  const now = nowMs / 1000 - dayOrigin(snapshot.plan, day);
  if (!staysOn && !view.isSkipped(to) && departure[to] <= now) return [{ trip, day, from: to - 1, to }];

  const left = Math.max(
    ride.from,
    departure.findLastIndex((time, position) => position < view.last && time <= now),
  );
  // A train that calls nowhere any more has put its travellers off at its last stop.
  const beforeLastStop = lastWayOff(view) - 1;
  const positions = beforeLastStop >= ride.from && beforeLastStop < left ? [left, beforeLastStop] : [left];
  return positions.map((from) => ({ trip, day, from }));
}

/** How far a traveller who kept to the journey has come, or nothing if they have boarded no train. */
export function whereabouts(snapshot: Snapshot, journey: Journey, nowMs: number): Whereabouts | undefined {
  const { legs, changes } = journey;
  const parts = partsOf(snapshot, journey);
  const behind: JourneyPart[] = [];
  let found: Whereabouts | undefined;
  let changeIndex = 0;

  for (const [index, leg] of legs.entries()) {
    const part = parts[index];
    if (!part) break;
    if ('trip' in part) {
      const next = legs.at(index + 1);
      const staysOn = next !== undefined && isRide(next) && next.staySeated === true;
      const view = new RunView(snapshot, part);
      const goes = view.state === 'running' && (staysOn || lastWayOff(view) > part.from);
      const isMissed =
        !part.staySeated && found !== undefined && changes.at(changeIndex++)?.state === 'missed';
      const canBoard = part.staySeated || (!isMissed && !view.isSkipped(part.from));
      if (!goes || !canBoard || departureMs(leg) > nowMs) break;

      found = { behind: [...behind], ride: part, places: placesOn(snapshot, part, staysOn, nowMs) };
      if (leg.cancelled) break;
    }
    behind.push(part);
  }
  return found;
}
