import { useEffect, useState } from "react";

import { requestPosition } from "@/hooks/devicePrompts";
import { useAccount } from "@/hooks/useAccount";
import { getServices } from "@/services/registry";
import type { Coordinates, PermissionStatus } from "@/services/types";
import { findNearestCity } from "@/utils/cities";

export const SEARCH_RADII_KM = [5, 10, 25, 50];
const DEFAULT_RADIUS_KM = 25;

export interface SearchArea {
  cityId: string;
  /** Without it, the search matches the city exactly. */
  radiusKm?: number;
  /** Without it, distances are from the city's centre. */
  position?: Coordinates;
}

export interface SearchAreaControls {
  area: SearchArea;
  /** Whether the user has yet to be asked for their location. */
  canOfferLocation: boolean;
  selectCity: (cityId: string) => void;
  selectRadius: (radiusKm: number) => Promise<void>;
  locateUser: () => Promise<void>;
}

/** Rounds to 0.01 degrees, as the server does, so that the exact position never leaves the device. */
function buildAreaAround({ lat, lng }: Coordinates, radiusKm: number): SearchArea {
  const position = { lat: Number(lat.toFixed(2)), lng: Number(lng.toFixed(2)) };
  return { cityId: findNearestCity(position).id, radiusKm, position };
}

/** Searches around the device once location is allowed, and in the profile's city until then. */
export function useSearchArea(): SearchAreaControls {
  const { cityId: homeCityId } = useAccount();
  const [selectedArea, setSelectedArea] = useState<SearchArea | null>(null);
  const [permission, setPermission] = useState<PermissionStatus | null>(null);
  const area = selectedArea ?? { cityId: homeCityId };

  useEffect(() => {
    async function locateIfGranted(): Promise<void> {
      const { location } = getServices();
      const status = await location.getPermission();
      setPermission(status);
      const position = status === "granted" ? await location.getPosition() : "denied";
      if (position !== "denied")
        setSelectedArea((current) => current ?? buildAreaAround(position, DEFAULT_RADIUS_KM));
    }
    // Without a position, the search stays in the profile's city.
    locateIfGranted().catch(() => undefined);
  }, []);

  async function searchAroundUser(radiusKm: number): Promise<void> {
    const position = await requestPosition();
    if (position) setSelectedArea(buildAreaAround(position, radiusKm));
    setPermission(await getServices().location.getPermission());
  }

  async function selectRadius(radiusKm: number): Promise<void> {
    if (area.position || area.cityId !== homeCityId) setSelectedArea({ ...area, radiusKm });
    else await searchAroundUser(radiusKm);
  }

  return {
    area,
    canOfferLocation: permission === "undetermined" && selectedArea === null,
    selectCity: (cityId) => setSelectedArea({ cityId }),
    selectRadius,
    locateUser: () => searchAroundUser(area.radiusKm ?? DEFAULT_RADIUS_KM),
  };
}
