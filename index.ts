// Must come first: `uuid` needs `crypto.getRandomValues`, which Hermes lacks.
import "react-native-get-random-values";

import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "./src/App";
import { createNativeServices } from "./src/platform/native/createNativeServices";

const services = createNativeServices();

registerRootComponent(() => createElement(App, { services }));
