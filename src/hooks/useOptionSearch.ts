import { useMemo, useState } from "react";

import type { Option } from "../components/inputs/option";
import { createSearchMatcher, normalizeSearchText } from "../models/search";

export function useOptionSearch<Value>(options: readonly Option<Value>[]) {
  const [searchText, setSearchText] = useState("");
  const searchableTexts = useMemo(
    () =>
      options.map(({ label, description = "" }) => normalizeSearchText(`${label} ${description}`)),
    [options],
  );
  const matchesSearch = createSearchMatcher(searchText);
  const matchingOptions = options.filter((_option, index) =>
    matchesSearch(searchableTexts[index] ?? ""),
  );
  return { searchText, setSearchText, matchingOptions };
}
