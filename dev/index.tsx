// Must come first: `uuid` needs `crypto.getRandomValues`, which Hermes lacks.
import "react-native-get-random-values";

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
