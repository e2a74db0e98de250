import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/App";
import { deviceServices } from "@/services/device";

const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, "");
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL must be set to the server's address when the app is built");

registerRootComponent(() => createElement(App, { services: deviceServices, apiUrl }));
