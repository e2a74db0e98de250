import { randomUUID } from "node:crypto";

import type { Schemas } from "@/api/types";
import { type ApiClient, readData } from "./api";

/** Creates a lens for sale in Lahore, with the fields of `overrides` replaced, and returns its id. */
export async function createListing(
  api: ApiClient,
  overrides: Partial<Schemas["ListingInput"]>,
): Promise<string> {
  const body: Schemas["ListingInput"] = {
    kind: "sale",
    category: "lens",
    title: "50 mm lens",
    description: "",
    condition: "good",
    price: 48_000,
    cityId: "pk-lahore",
    photoIds: [],
    ...overrides,
  };
  return (await readData(api.PUT("/listings/{id}", { params: { path: { id: randomUUID() } }, body }))).id;
}
