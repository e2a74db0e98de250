import type { Services } from "@/services/types";

let registration: { services: Services; apiUrl: string } | null = null;

/** Makes the entry point's services available to code outside React, such as stores and sync. */
export function registerServices(services: Services, apiUrl: string): void {
  registration = { services, apiUrl };
}

function getRegistration(): NonNullable<typeof registration> {
  if (!registration) throw new Error("registerServices has not been called");
  return registration;
}

export function getServices(): Services {
  return getRegistration().services;
}

/** Returns the server's address, without a trailing slash. */
export function getApiUrl(): string {
  return getRegistration().apiUrl;
}
