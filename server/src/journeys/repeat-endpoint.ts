import { isRide, Journey } from '@perron/domain/journey';
import { RepeatRequest } from '@perron/domain/planning';
import { DAY_MS, toMs } from '@perron/domain/time';
import { z } from 'zod';
import type { Context } from '../feature';
import { endpoint } from '../http/endpoint';
import { Refusal } from '../http/refusal';
import { journeyOnDay } from './on-day';

const MOST_DAYS_AWAY = 3650;

export const repeatEndpoint = ({ snapshots, clock }: Pick<Context, 'snapshots' | 'clock'>) =>
  endpoint(
    {
      method: 'post',
      path: '/v1/journeys/repeat',
      summary: "Find a journey's trains on another day",
      body: RepeatRequest,
      response: z.object({ journey: Journey }),
    },
    ({ body: { journey, date } }) => {
      const nowMs = clock.now();
      const dates = [
        date,
        journey.plannedDeparture,
        ...journey.legs.filter(isRide).map((ride) => ride.serviceDate),
      ];
      if (dates.some((each) => Math.abs(toMs(each) - nowMs) > MOST_DAYS_AWAY * DAY_MS)) {
        throw new Refusal(
          'date_out_of_range',
          'The journey and the date must lie within ten years of today.',
        );
      }
      return { journey: journeyOnDay(snapshots.current(), journey, date, nowMs) };
    },
  );
