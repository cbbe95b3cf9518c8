import { DEFAULT_RATE_LIMITS, type RateLimits } from "../src/config/limits";

const UNLIMITED = { maxRequests: 1_000_000_000, windowSeconds: 60 };

/** In development and tests every client has the same address and signs in repeatedly. */
export const DEV_RATE_LIMITS: RateLimits = {
  ...DEFAULT_RATE_LIMITS,
  codeRequestsPerEmail: UNLIMITED,
  signInRequestsPerAddress: UNLIMITED,
  companionRequestsPerAddress: UNLIMITED,
};
