import type { Request } from 'express';

/** The app's random id, or '' for the calls that carry none. */
export const installId = (request: Request) => (request.get('X-Install-Id') ?? '').slice(0, 100);

/** A whole train may share one. */
export const clientAddress = (request: Request) => request.ip ?? '';

/** The language tags that the caller reads, best first. */
export const callerLanguages = (request: Request) => request.acceptsLanguages().filter((tag) => tag !== '*');
