import type {Request} from 'express';

export interface ServiceCounts {
  requests: number;
  /** Requests above the rate limit, whether or not it was enforced. */
  overLimit: number;
  /** Keyed by path, with each id written `:id`. */
  byEndpoint: Record<string, number>;
}

export interface Traffic {
  counts: ServiceCounts;
  /** Counts a request, and tells whether it is within the limit. */
  admit(request: Request): boolean;
}

export function watchTraffic(limit: number, windowMs: number): Traffic {
  const counts: ServiceCounts = {requests: 0, overLimit: 0, byEndpoint: {}};
  let arrivals: number[] = [];
  return {
    counts,
    admit({path}) {
      const now = performance.now();
      arrivals = [...arrivals.filter(at => now - at < windowMs), now];
      const isOver = arrivals.length > limit;
      arrivals = arrivals.slice(-limit);

      const endpoint = path.replace(/\/(\d+|[\da-f-]{36})(?=\/|$)/, '/:id');
      counts.byEndpoint[endpoint] = (counts.byEndpoint[endpoint] ?? 0) + 1;
      counts.requests += 1;
      counts.overLimit += Number(isOver);
      return !isOver;
    },
  };
}
