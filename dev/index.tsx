// Must come first: libraries look for `crypto` when they are imported.
import "../src/platform/native/cryptoPolyfill";

import { registerRootComponent } from "expo";

import { App } from "../src/App";
import { createNativeServices } from "../src/platform/native/createNativeServices";
import { createDeveloperMenu } from "./developerMenu/createDeveloperMenu";
import { getDevApiUrl } from "./getDevApiUrl";

const services = {
  ...createNativeServices(getDevApiUrl()),
  extraScreens: [createDeveloperMenu(null)],
};

registerRootComponent(() => <App services={services} />);
