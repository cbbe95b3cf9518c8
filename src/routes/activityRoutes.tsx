import type { Activity } from "../models/activity";
import { ActivityDetailScreen } from "../screens/activities/detail/ActivityDetailScreen";
import { ActivityFormScreen } from "../screens/activities/editor/ActivityFormScreen";
import type { FeatureRoutes } from "./featureRoutes";

export type ActivityParamList = {
  ActivityDetail: { activityId: string; date: string };
  ActivityForm:
    | {
        activityId?: string;
        date?: string;
        studentId?: string;
        groupId?: string;
        type?: Activity["type"];
        start?: string;
        /** The cancelled activity that the new one makes up for. */
        makeUpForId?: string;
      }
    | undefined;
};

export const activityRoutes: FeatureRoutes<ActivityParamList> = {
  ActivityDetail: { component: ActivityDetailScreen, path: "activities/:date/:activityId" },
  ActivityForm: { component: ActivityFormScreen, path: "activities/edit", isForm: true },
};
