import type { Activity } from "../models/activity";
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

export const activityRoutes: FeatureRoutes<ActivityParamList> = {};
