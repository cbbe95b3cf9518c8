import { z } from "zod";

import type { SecretStore } from "../../interfaces/SecretStore";
import { Observable } from "../Observable";
import { hashPasscode, matchesPasscode, passcodeHashSchema } from "./passcodeHash";

const SECRET_KEY = "passcode";
const MAX_FAILURE_COUNT = 5;
const LOCKOUT_SECONDS = 30;

const storedPasscodeSchema = z.object({ hash: passcodeHashSchema, failureCount: z.int() });
type StoredPasscode = z.infer<typeof storedPasscodeSchema>;

/** The passcode's hash and its attempt limit, both kept in the secret store. */
export class Passcode {
  /** Seconds until the next attempt is accepted. */
  readonly lockoutSeconds = new Observable(0);
  private stored: StoredPasscode | null = null;
  private lockoutTimer: ReturnType<typeof setInterval> | undefined;

  constructor(private readonly secrets: SecretStore) {}

  /** Resolves to false if no passcode is stored. A relaunch restarts an unfinished lockout. */
  async load(): Promise<boolean> {
    const json = await this.secrets.get(SECRET_KEY);
    this.stored = json === null ? null : storedPasscodeSchema.parse(JSON.parse(json));
    if (this.hasReachedFailureLimit()) this.startLockout();
    return this.stored !== null;
  }

  async set(passcode: string): Promise<void> {
    await this.store({ hash: hashPasscode(passcode), failureCount: 0 });
    this.stopLockout();
  }

  async remove(): Promise<void> {
    await this.secrets.delete(SECRET_KEY);
    this.stored = null;
    this.stopLockout();
  }

  async verify(passcode: string): Promise<boolean> {
    if (!this.stored || this.lockoutSeconds.getValue() > 0) return false;
    const { hash, failureCount } = this.stored;
    // Counted before the comparison, so that closing the app cannot discard a failure.
    await this.store({ hash, failureCount: failureCount + 1 });
    const isCorrect = matchesPasscode(hash, passcode);
    if (isCorrect) await this.resetFailures();
    else if (this.hasReachedFailureLimit()) this.startLockout();
    return isCorrect;
  }

  async resetFailures(): Promise<void> {
    if (this.stored) await this.store({ ...this.stored, failureCount: 0 });
    this.stopLockout();
  }

  private hasReachedFailureLimit(): boolean {
    return (this.stored?.failureCount ?? 0) >= MAX_FAILURE_COUNT;
  }

  /** Counts timer ticks instead of reading the clock, which the user can change. */
  private startLockout(): void {
    this.lockoutSeconds.setValue(LOCKOUT_SECONDS);
    this.lockoutTimer = setInterval(() => {
      const remainingSeconds = this.lockoutSeconds.getValue() - 1;
      if (remainingSeconds > 0) this.lockoutSeconds.setValue(remainingSeconds);
      else this.stopLockout();
    }, 1000);
  }

  private stopLockout(): void {
    clearInterval(this.lockoutTimer);
    this.lockoutSeconds.setValue(0);
  }

  private async store(stored: StoredPasscode): Promise<void> {
    await this.secrets.set(SECRET_KEY, JSON.stringify(stored));
    this.stored = stored;
  }
}
