import { cpSync, mkdtempSync } from "node:fs";
import path from "node:path";

import type { SqlConnection } from "../../src/interfaces/SqlConnection";
import { createSqliteConnection } from "../fakes/createSqliteConnection";

/** A database file below `parentDirectory` whose process can be killed between two statements. */
export function createKillableDatabase(parentDirectory: string) {
  const createDirectory = () => mkdtempSync(path.join(parentDirectory, "database-"));
  let directory = createDirectory();
  let kill: { remainingCount: number; notify: () => void } | null = null;

  /** A killed connection never answers. The next one opens a copy of the files as they were. */
  function openDatabase(): Promise<SqlConnection> {
    const connection = createSqliteConnection(path.join(directory, "notebook.db"));
    let isKilled = false;

    function runUnlessKilled<Result>(statement: () => Promise<Result>): Promise<Result> {
      if (!isKilled && kill?.remainingCount === 0) {
        isKilled = true;
        const copyDirectory = createDirectory();
        cpSync(directory, copyDirectory, { recursive: true });
        directory = copyDirectory;
        kill.notify();
      }
      if (isKilled) return new Promise(() => undefined);
      if (kill) kill.remainingCount -= 1;
      return statement();
    }

    return Promise.resolve({
      execute: (sql) => runUnlessKilled(() => connection.execute(sql)),
      run: (sql, parameters) => runUnlessKilled(() => connection.run(sql, parameters)),
      query: (sql, parameters) => runUnlessKilled(() => connection.query(sql, parameters)),
    });
  }

  /** Resolves to false if `operation` finishes within `statementCount` statements. */
  function killAfter(statementCount: number, operation: () => Promise<unknown>): Promise<boolean> {
    return new Promise<boolean>((resolve, reject) => {
      kill = { remainingCount: statementCount, notify: () => resolve(true) };
      operation().then(() => resolve(false), reject);
    }).finally(() => (kill = null));
  }

  return { openDatabase, killAfter };
}
