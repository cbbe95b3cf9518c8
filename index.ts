// Must come first: libraries look for `crypto` when they are imported.
import "./src/platform/native/cryptoPolyfill";

import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "./src/App";
import { createNativeServices } from "./src/platform/native/createNativeServices";

const services = createNativeServices();

registerRootComponent(() => createElement(App, { services }));
