import * as Location from "expo-location";

import type { LocationService } from "@/services/types";

const MAX_POSITION_AGE_MS = 10 * 60 * 1000;

export const deviceLocation: LocationService = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,

  async getPosition() {
    if (!(await Location.requestForegroundPermissionsAsync()).granted) return "denied";
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low }));
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
