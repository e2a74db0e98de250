import Constants from "expo-constants";
import type { ReactElement } from "react";

import { App } from "@/App";
import { getDevApiUrl } from "@/dev/apiUrl";
import { DemoLogins } from "@/dev/DemoLogins";
import { deviceServices } from "@/services/device";

const apiUrl = getDevApiUrl(Constants.expoConfig?.hostUri?.split(":")[0] ?? "localhost");

export function PhoneApp(): ReactElement {
  return <App services={deviceServices} apiUrl={apiUrl} overlay={<DemoLogins />} />;
}
