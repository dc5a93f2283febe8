import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/** The app's random id, or '' for the calls that carry none. */
export const installId = (request: Request) => (request.get('X-Install-Id') ?? '').slice(0, 100);

/** A whole train may share one. In IPv6 it is the network, since one connection has a whole /64 to itself. */
export function clientAddress({ ip = '' }: Request): string {
  if (!ipaddr.IPv6.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address.toByteArray().slice(0, 8).join('.');
}

/** The language tags that the caller reads, best first. */
export const callerLanguages = (request: Request) => request.acceptsLanguages().filter((tag) => tag !== '*');
