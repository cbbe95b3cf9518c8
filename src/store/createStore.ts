import { configureStore } from "@reduxjs/toolkit";

import type { Notebook } from "../database/Notebook";
import { courseApi } from "./courseApi";
import { notebookApi, type StoreDependencies } from "./notebookApi";
import { settingsApi } from "./settingsApi";

/** Resolves once the settings and the active course are loaded, so the first render has them. */
export async function createStore(notebook: Notebook) {
  const dependencies: StoreDependencies = { notebook };
  const store = configureStore({
    reducer: { [notebookApi.reducerPath]: notebookApi.reducer },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks walk every cached list on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(notebookApi.middleware),
  });

  notebook.subscribe((topics) => store.dispatch(notebookApi.util.invalidateTags([...topics])));
  await Promise.all([
    store.dispatch(settingsApi.endpoints.getDeviceSettings.initiate()).unwrap(),
    store.dispatch(settingsApi.endpoints.getTeacherSettings.initiate()).unwrap(),
    store.dispatch(courseApi.endpoints.getActiveCourse.initiate()).unwrap(),
  ]);
  return store;
}
