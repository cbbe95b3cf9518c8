import { Semaphore } from "async-mutex";

import type { SqlConnection, SqlReader } from "../interfaces/SqlConnection";
import { ENTITY_TYPES } from "../models/entities";
import { ResultCache } from "./ResultCache";

/** What a query can depend on: an entity type, or data that stays on this device. */
export const CHANGE_TOPICS = [
  ...ENTITY_TYPES,
  "deviceSettings",
  "syncQueue",
  "syncNotices",
] as const;
export type ChangeTopic = (typeof CHANGE_TOPICS)[number];

const MAX_CONCURRENT_READS = 8;

export type ChangeListener = (topics: ReadonlySet<ChangeTopic>) => void;

export interface Transaction extends SqlConnection, SqlReader {
  /** Listeners receive `topic` once the transaction has committed. */
  markChanged(topic: ChangeTopic): void;
}

/**
 * Gives the SQLite connection to several reads or to one write, in order of arrival, and reports
 * committed changes. Calling `read` or `write` from inside an operation can deadlock: pass the
 * reader or transaction down instead.
 */
export class Notebook {
  private readonly semaphore = new Semaphore(MAX_CONCURRENT_READS);
  private readonly cache = new ResultCache();
  private readonly listeners = new Set<ChangeListener>();

  constructor(private readonly connection: SqlConnection) {}

  /** No write runs between the queries of one `operation`. */
  read<Result>(operation: (reader: SqlReader) => Promise<Result>): Promise<Result> {
    const reader: SqlReader = {
      query: (sql, parameters) => this.connection.query(sql, parameters),
      cacheResult: (key, topics, select) => this.cache.getResult(key, topics, select),
    };
    return this.semaphore.runExclusive(() => operation(reader));
  }

  /** Runs `operation` in one transaction, which rolls back if it throws. */
  async write<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    const { connection } = this;
    const topics = new Set<ChangeTopic>();
    const transaction: Transaction = {
      query: (sql, parameters) => connection.query(sql, parameters),
      run: (sql, parameters) => connection.run(sql, parameters),
      execute: (sql) => connection.execute(sql),
      // A transaction must see its own changes, and may yet roll them back.
      cacheResult: (key, resultTopics, select) =>
        resultTopics.some((topic) => topics.has(topic as ChangeTopic))
          ? select()
          : this.cache.getResult(key, resultTopics, select),
      markChanged: (topic) => topics.add(topic),
    };

    const result = await this.runExclusive(async () => {
      await connection.execute("BEGIN IMMEDIATE");
      try {
        const operationResult = await operation(transaction);
        await connection.execute("COMMIT");
        return operationResult;
      } catch (error) {
        // After a full disk SQLite has already rolled back, and ROLLBACK's error would hide the cause.
        await connection.execute("ROLLBACK").catch(() => undefined);
        throw error;
      } finally {
        // Also after a rollback: a failed read's other queries may have run inside this transaction.
        this.cache.invalidateTopics(topics);
      }
    });

    if (topics.size > 0) this.listeners.forEach((listener) => listener(topics));
    return result;
  }

  /** Moves the write-ahead log into the database file and empties it. */
  checkpoint(): Promise<void> {
    return this.runExclusive(() => this.connection.execute("PRAGMA wal_checkpoint(TRUNCATE)"));
  }

  /** Returns the function that unsubscribes. */
  subscribe(listener: ChangeListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    return this.semaphore.runExclusive(operation, { weight: MAX_CONCURRENT_READS });
  }
}
