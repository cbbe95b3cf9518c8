import { configureStore } from "@reduxjs/toolkit";

import type { Notebook } from "../database/Notebook";
import { getToday } from "../models/dates";
import { courseApi } from "./courseApi";
import { homeApi } from "./homeApi";
import { notebookApi, type StoreDependencies } from "./notebookApi";
import { settingsApi } from "./settingsApi";

/** Resolves once the first render's data is loaded: settings, course and today's activities. */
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
  const [, , course] = await Promise.all([
    store.dispatch(settingsApi.endpoints.getDeviceSettings.initiate()).unwrap(),
    store.dispatch(settingsApi.endpoints.getTeacherSettings.initiate()).unwrap(),
    store.dispatch(courseApi.endpoints.getActiveCourse.initiate()).unwrap(),
  ]);
  if (course) {
    const query = { courseId: course.id, today: getToday() };
    // Home shows a failure of this query itself.
    await store.dispatch(homeApi.endpoints.getTodayEntries.initiate(query, { subscribe: false }));
  }
  return store;
}
