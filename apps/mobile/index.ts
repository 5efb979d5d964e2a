// First, because uuid reads the global that it installs.
import "react-native-get-random-values";

import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/root/App";
import { deviceServices } from "@/services/services.device";
import { defineAlertTask } from "@/shared/alerts/alertTask";

defineAlertTask(deviceServices);
registerRootComponent(() => createElement(App, { services: deviceServices }));
