import type { RateLimitName } from "./config/limits";
import type { Models } from "./models/types";
import type { Language } from "./schemas/auth";

export interface SignInCodeMessage {
  email: string;
  language: Language;
  code: string;
}

export interface Mailer {
  sendSignInCode(message: SignInCodeMessage): Promise<void>;
}

export interface RateLimiter {
  /** Counts one request. Rejects with a `rate_limited` ApiError past the limit. */
  consume(name: RateLimitName, key: string): Promise<void>;
  /** Rejects as `consume` would, without counting a request. */
  checkCapacity(name: RateLimitName, key: string): Promise<void>;
  reset(name: RateLimitName, key: string): Promise<void>;
}

/** Everything the routes depend on. Entry points hand it in. */
export interface Services {
  models: Models;
  mailer: Mailer;
  rateLimiter: RateLimiter;
  authSecret: string;
}
