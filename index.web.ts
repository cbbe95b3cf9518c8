import { registerRootComponent } from "expo";
import { createElement } from "react";

import { createWebServices } from "./src/platform/web/createWebServices";
import { enableOfflineUse } from "./src/platform/web/enableOfflineUse";
import { WebApp } from "./src/platform/web/WebApp";

const services = createWebServices();

enableOfflineUse();
registerRootComponent(() => createElement(WebApp, { services }));
