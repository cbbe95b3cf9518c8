import { useEffect, useState } from "react";

import { RetainedStateContext } from "../components/layout/paneContexts";
import { useCourse } from "./useCourse";
import { useRequiredContext } from "./useRequiredContext";

/**
 * State of a list that survives a remount: on a wide window the list unmounts with each change
 * of tab, and a resize moves it between its route and the list pane. `name` must be unique in the app.
 */
export function useRetainedState<Value>(name: string, initialValue: Value) {
  const retainedValues = useRequiredContext(RetainedStateContext, "WindowLayout");
  const key = `${useCourse().id}/${name}`;
  const [value, setValue] = useState(() => (retainedValues.get(key) ?? initialValue) as Value);

  useEffect(() => {
    retainedValues.set(key, value);
  }, [retainedValues, key, value]);

  return [value, setValue] as const;
}
