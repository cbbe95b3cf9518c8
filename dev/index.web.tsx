import { registerRootComponent } from "expo";

import type { Services } from "../src/interfaces/Services";
import { createWebServices } from "../src/platform/web/createWebServices";
import { WebApp } from "../src/platform/web/WebApp";
import { navigationRef } from "../src/routes/navigationRef";
import { createDeveloperMenu } from "./developerMenu/createDeveloperMenu";
import { getDevApiUrl } from "./getDevApiUrl";
import { reportFontScale } from "./reportFontScale";
import { applyStandInState, createStandIns } from "./standIns/createStandIns";
import { storeInitialData } from "./storeInitialData";

const MIN_TABLET_WIDTH = 768;

const launchOptions = window.launchOptions ?? {};
const webServices = createWebServices(launchOptions.apiUrl ?? getDevApiUrl());
const isTablet = window.innerWidth >= MIN_TABLET_WIDTH;
if (launchOptions.fontScale) reportFontScale(launchOptions.fontScale);

const standIns = createStandIns();
applyStandInState(standIns, launchOptions.standIns ?? {});
window.standIns = standIns;
const developerMenu = createDeveloperMenu(standIns);

const services: Services = {
  ...webServices,
  ...(launchOptions.hasStandIns !== false && standIns),
  appInfo: { ...webServices.appInfo, formFactor: isTablet ? "tablet" : "phone" },
  scoreReaders: isTablet ? standIns.scoreReaders : null,
  extraScreens: [developerMenu],
  device: {
    ...webServices.device,
    // The developer menu holds the stand-ins' permissions.
    openSystemSettings: async () =>
      navigationRef.navigate("ExtraScreen", { title: developerMenu.title }),
  },
  async openDatabase() {
    const connection = await webServices.openDatabase();
    await storeInitialData(connection, launchOptions);
    return connection;
  },
};

registerRootComponent(() => <WebApp services={services} />);
