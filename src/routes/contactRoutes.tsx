import type { FeatureRoutes } from "./featureRoutes";

export type ContactParamList = {
  Contacts: undefined;
};

export const contactRoutes: FeatureRoutes<ContactParamList> = {};
