// First, because uuid reads the global that it installs.
import "react-native-get-random-values";

import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/root/App";
import { deviceServices } from "@/services/services.device";

registerRootComponent(() => createElement(App, { services: deviceServices }));
