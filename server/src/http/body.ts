import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import { Refusal } from './refusal';

/** A file as the request's body, in place of JSON. */
export interface Upload {
  type: string;
  megabytes: number;
}

const JSON_MEGABYTES = 2;

/** Makes the function that fills `request.body`: with a Buffer for an upload, else with parsed JSON. */
export function bodyReader(upload: Upload | undefined) {
  const megabytes = upload?.megabytes ?? JSON_MEGABYTES;
  const options = { limit: `${megabytes}mb`, type: () => true };
  const parse = promisify(upload ? express.raw(options) : express.json({ ...options, strict: false }));
  return (request: Request, response: Response) =>
    parse(request, response).catch((error: { status?: number }) => {
      throw error.status === 413
        ? new Refusal('too_large', `The request body is over ${megabytes} MB.`)
        : error;
    });
}
