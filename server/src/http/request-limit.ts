import type { RequestHandler } from 'express';
import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import { clientAddress, installId } from './caller';
import { Refusal } from './refusal';

const INSTALLS_PER_ADDRESS = 20;

/** The general limit. It is kept in memory, so that planning outlives an outage of the database. */
export function requestLimit(perMinute: number): RequestHandler {
  const addresses = new RateLimiterMemory({ points: perMinute * INSTALLS_PER_ADDRESS, duration: 60 });
  const installs = new RateLimiterMemory({ points: perMinute, duration: 60 });
  return async (request, _response, next) => {
    const address = clientAddress(request);
    try {
      await addresses.consume(address);
      await installs.consume(installId(request) || address).catch(async (spent: unknown) => {
        // One runaway phone must not use up the allowance of its fellow passengers.
        await addresses.reward(address);
        throw spent;
      });
    } catch (spent) {
      if (!(spent instanceof RateLimiterRes)) throw spent;
      throw new Refusal('too_many_requests', 'Too many requests in one minute.', {
        retryAfterSeconds: spent.msBeforeNext / 1000,
      });
    }
    next();
  };
}
