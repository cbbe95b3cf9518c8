import { miniSerializeError, type SerializedError } from "@reduxjs/toolkit";
import { type BaseQueryApi, createApi, fakeBaseQuery } from "@reduxjs/toolkit/query/react";

import {
  CHANGE_TOPICS,
  type ChangeTopic,
  type Notebook,
  type Transaction,
} from "../database/Notebook";
import type { SqlReader } from "../interfaces/SqlConnection";

export interface StoreDependencies {
  notebook: Notebook;
}

const UNUSED_DATA_LIFETIME_SECONDS = 30;

/**
 * Caches what is on screen; each feature injects its endpoints. Endpoints only touch SQLite,
 * because RTK Query postpones every refetch while any endpoint is pending.
 */
export const notebookApi = createApi({
  reducerPath: "notebook",
  baseQuery: fakeBaseQuery<SerializedError>(),
  tagTypes: CHANGE_TOPICS,
  keepUnusedDataFor: UNUSED_DATA_LIFETIME_SECONDS,
  endpoints: () => ({}),
});

/** Defines a query that runs again whenever a write changes one of `topics`. */
export function defineQuery<Result, Argument = void>(
  select: (reader: SqlReader, argument: Argument) => Promise<Result>,
  topics: readonly ChangeTopic[],
) {
  return {
    providesTags: topics,
    queryFn: (argument: NoInfer<Argument>, api: BaseQueryApi) =>
      toEndpointResult(getNotebook(api).read((reader) => select(reader, argument))),
  };
}

/** Defines a mutation that runs in one transaction. The write path invalidates the queries. */
export function defineMutation<Result, Argument = void>(
  write: (transaction: Transaction, argument: Argument) => Promise<Result>,
) {
  return {
    queryFn: (argument: NoInfer<Argument>, api: BaseQueryApi) =>
      toEndpointResult(getNotebook(api).write((transaction) => write(transaction, argument))),
  };
}

function getNotebook(api: BaseQueryApi): Notebook {
  return (api.extra as StoreDependencies).notebook;
}

async function toEndpointResult<Result>(
  operation: Promise<Result>,
): Promise<{ data: Result } | { error: SerializedError }> {
  try {
    // RTK Query rejects undefined data, and walks every record of data that is not frozen yet.
    return { data: Object.freeze((await operation) ?? null) as Result };
  } catch (error) {
    return { error: miniSerializeError(error) };
  }
}
