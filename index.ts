import { registerRootComponent } from "expo";
import { createElement } from "react";
import * as healthConnect from "react-native-health-connect";
import App from "@/app/App";
import { createPhone } from "@/src/device/phone";

const device = createPhone(healthConnect);

registerRootComponent(() => createElement(App, { device }));
