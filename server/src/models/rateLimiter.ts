import ipaddr from "ipaddr.js";
import type { Pool } from "pg";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { ApiError } from "../ApiError";
import type { RateLimitName, RateLimits } from "../config/limits";
import { computeHmac } from "../crypto/secrets";
import type { RateLimiter } from "../services";

/** One subscriber controls a whole IPv6 /64, so its addresses share one counter. */
function normalizeKey(key: string): string {
  if (!ipaddr.IPv6.isValid(key)) return key;
  const address = ipaddr.IPv6.parse(key);
  if (address.isIPv4MappedAddress()) return address.toIPv4Address().toString();
  return address.parts.slice(0, 4).join(":");
}

export function createPostgresRateLimiter(
  pool: Pool,
  limits: RateLimits,
  authSecret: string,
): RateLimiter {
  const limiters = Object.fromEntries(
    Object.entries(limits).map(([name, { maxRequests, windowSeconds }]) => [
      name,
      new RateLimiterPostgres({
        storeClient: pool,
        tableName: "rate_limits",
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: name,
        points: maxRequests,
        duration: windowSeconds,
      }),
    ]),
  ) as Record<RateLimitName, RateLimiterPostgres>;

  // Keeps emails and client addresses out of the table.
  const hashKey = (key: string) => computeHmac(authSecret, normalizeKey(key)).toString("base64");

  function createLimitError(name: RateLimitName, { msBeforeNext }: RateLimiterRes): ApiError {
    const { maxRequests, windowSeconds } = limits[name];
    return new ApiError(
      "rate_limited",
      `Exceeded ${name}: at most ${maxRequests} requests in ${windowSeconds} seconds`,
      { retryAfterSeconds: Math.max(1, Math.ceil(msBeforeNext / 1000)) },
    );
  }

  return {
    async consume(name, key) {
      try {
        await limiters[name].consume(hashKey(key));
      } catch (rejection) {
        throw rejection instanceof RateLimiterRes ? createLimitError(name, rejection) : rejection;
      }
    },

    async checkCapacity(name, key) {
      const counter = await limiters[name].get(hashKey(key));
      if (counter && counter.remainingPoints <= 0) throw createLimitError(name, counter);
    },

    async reset(name, key) {
      await limiters[name].delete(hashKey(key));
    },
  };
}
