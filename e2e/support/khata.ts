import { createHttpTransport, SimulatedDevice } from "@/dev/testing/simulatedDevice";

import type { TestAccount } from "./api";
import { getApiUrl } from "./urls";

/** Returns another, up-to-date device of `account`, for arranging and checking synced records. */
export async function createSyncedDevice(account: Pick<TestAccount, "token">): Promise<SimulatedDevice> {
  const device = new SimulatedDevice(createHttpTransport(getApiUrl(), account.token));
  if (!(await device.sync())) throw new Error("The device's first sync failed");
  return device;
}

/** Creates a Khata client on the server and returns its id. */
export async function createClient(account: TestAccount, name: string): Promise<string> {
  const device = await createSyncedDevice(account);
  const clientId = await device.saveClient(name);
  await device.sync();
  return clientId;
}
