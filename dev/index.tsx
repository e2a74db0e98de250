/* eslint-disable @typescript-eslint/no-require-imports -- each entry imports modules that the other platform cannot load */
import { registerRootComponent } from "expo";
import { Platform } from "react-native";

registerRootComponent(
  Platform.OS === "web" ? require("@/dev/browser/BrowserApp").BrowserApp : require("@/dev/PhoneApp").PhoneApp,
);
