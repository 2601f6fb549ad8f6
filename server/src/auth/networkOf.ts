import type {Request} from 'express';
import ipaddr from 'ipaddr.js';

/** The caller's IP address; for IPv6 its /64, since one subscriber holds all of it. */
export function networkOf({ip = ''}: Request): string {
  if (!ipaddr.isValid(ip)) {
    return 'unknown';
  }
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}
