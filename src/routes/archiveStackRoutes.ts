import { pickBy } from "es-toolkit";

import { activityRoutes } from "./activityRoutes";
import { contactRoutes } from "./contactRoutes";
import { groupRoutes } from "./groupRoutes";
import { inboxRoutes } from "./inboxRoutes";
import { repertoireRoutes } from "./repertoireRoutes";
import { reportRoutes } from "./reportRoutes";
import { studentRoutes } from "./studentRoutes";

/** The screens that open inside an archived course. None of them is a form. */
export const ARCHIVE_STACK_ROUTES = pickBy(
  {
    ...activityRoutes,
    ...contactRoutes,
    ...groupRoutes,
    ...inboxRoutes,
    ...repertoireRoutes,
    ...reportRoutes,
    ...studentRoutes,
  },
  (route) => !route?.isForm,
);
