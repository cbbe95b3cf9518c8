interface CacheEntry {
  topics: readonly string[];
  result: Promise<unknown>;
}

/** Keeps each result until one of its topics changes. */
export class ResultCache {
  private readonly entries = new Map<string, CacheEntry>();

  getResult<Result>(
    key: string,
    topics: readonly string[],
    select: () => Promise<Result>,
  ): Promise<Result> {
    const entry = this.entries.get(key);
    if (entry) return entry.result as Promise<Result>;

    const result = select();
    this.entries.set(key, { topics, result });
    result.catch(() => this.entries.delete(key));
    return result;
  }

  invalidateTopics(changedTopics: ReadonlySet<string>): void {
    for (const [key, { topics }] of this.entries) {
      if (topics.some((topic) => changedTopics.has(topic))) this.entries.delete(key);
    }
  }
}
