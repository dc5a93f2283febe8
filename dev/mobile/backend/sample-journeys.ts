import type { Journey, Leg, Ride } from '@perron/domain/journey';
import type { JourneyQuery } from '@perron/domain/journey-query';
import { stationPlace, type Station } from '@perron/domain/station';
import { MINUTE_MS, toInstant, toMs } from '@perron/domain/time';
import { at, SAMPLE_DAY, SAMPLE_NOW, STATIONS } from './sample-network';

const { alder, birch, harbour } = STATIONS;

export const SAMPLE_QUERY: JourneyQuery = {
  from: stationPlace(alder),
  to: stationPlace(harbour),
  dateTime: SAMPLE_NOW,
  mode: 'depart',
};

/** Reads like a timetable: `ride('IC 215', alder, '08:00', harbour, '08:40')`. */
export const ride = (
  routeName: string,
  from: Station,
  dep: string,
  to: Station,
  arr: string,
  more: Partial<Ride> = {},
): Ride => ({
  kind: 'train',
  tripId: routeName,
  serviceDate: SAMPLE_DAY,
  routeName,
  trainType: routeName.replace(/ .*/, ''),
  headsign: to.name,
  fromPlace: stationPlace(from),
  toPlace: stationPlace(to),
  plannedDep: at(dep),
  plannedArr: at(arr),
  cancelled: false,
  stops: [],
  ...more,
});

export const journeyOf = (legs: [Leg, ...Leg[]], more: Partial<Journey> = {}): Journey => ({
  id: legs.map((leg) => leg.plannedDep).join('+'),
  legs,
  plannedDeparture: legs[0].plannedDep,
  plannedArrival: (legs.at(-1) ?? legs[0]).plannedArr,
  transfers: more.changes?.length ?? 0,
  status: 'normal',
  changes: [],
  disruptionIds: [],
  fetchedAt: SAMPLE_NOW,
  ...more,
});

/** The 08:00 from Alder to Harbour, moved from platform 4 to 6. */
export function lateJourney(delayMin = 7): Journey {
  const late = (time: string) => toInstant(toMs(at(time)) + delayMin * MINUTE_MS);
  const stop = {
    stationId: birch.id,
    name: birch.name,
    plannedArr: at('08:19'),
    plannedDep: at('08:20'),
    expectedArr: late('08:19'),
    expectedDep: late('08:20'),
    cancelled: false,
  };
  const intercity = ride('IC 215', alder, '08:00', harbour, '08:40', {
    expectedDep: late('08:00'),
    expectedArr: late('08:40'),
    platformPlanned: '4',
    platformActual: '6',
    arrivalPlatformPlanned: '2',
    stops: [stop],
  });
  return journeyOf([intercity], { status: delayMin >= 3 ? 'delayed' : 'normal' });
}

/** The 08:11 from Alder to Harbour, with 6 minutes to change at Birch and no live data. */
export const changingJourney = () =>
  journeyOf([ride('S 31', alder, '08:11', birch, '08:35'), ride('S 44', birch, '08:41', harbour, '09:10')], {
    changes: [{ stationId: birch.id, minutes: 6, neededMin: 3, state: 'ok' }],
  });
