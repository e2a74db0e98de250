import { useMutation, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";

import { api, apiClient, readData } from "@/api/client";
import type { Schemas } from "@/api/types";
import { getServices } from "@/services/registry";
import { type Account, storeAccount } from "@/stores/auth";

export type ProfileInput = Schemas["ProfileInput"];
export type Package = Schemas["Package"];
export type PackageInput = Schemas["PackageInput"] & { id: string };
export type PortfolioItem = Schemas["PortfolioItem"];

type Mutation<Input, Result = unknown> = UseMutationResult<Result, Error, Input>;

export interface ProfileSetup {
  profile: ProfileInput;
  portfolioMediaIds: string[];
  firstPackage: PackageInput | null;
}

function saveProfile(body: ProfileInput): Promise<Account> {
  return readData(apiClient.PUT("/me/profile", { body }));
}

function savePackage({ id, ...body }: PackageInput): Promise<Package> {
  return readData(apiClient.PUT("/me/packages/{id}", { params: { path: { id } }, body }));
}

function savePortfolioItem({ id, ...body }: PortfolioItem): Promise<PortfolioItem> {
  return readData(apiClient.PUT("/me/portfolio/{id}", { params: { path: { id } }, body }));
}

/** Each item takes its photo's id, so a retry adds nothing twice. */
async function addPortfolioPhotos(mediaIds: string[], caption: string): Promise<void> {
  // The portfolio lists the newest first, so the first photo is saved last.
  for (const mediaId of [...mediaIds].reverse()) await savePortfolioItem({ id: mediaId, mediaId, caption });
}

/** Stores the account last, because a complete account replaces the set-up screens with the tabs. */
export async function completeProfileSetup(setup: ProfileSetup): Promise<void> {
  const account = await saveProfile(setup.profile);
  await addPortfolioPhotos(setup.portfolioMediaIds, "");
  if (setup.firstPackage) await savePackage(setup.firstPackage);
  await storeAccount(account);
  getServices().system.playHaptic("success");
}

export function useSaveProfile(): Mutation<ProfileInput, Account> {
  return useMutation({ mutationFn: saveProfile, onSuccess: storeAccount });
}

export function useSavePaymentDetails(): Mutation<Schemas["PaymentDetails"], Account> {
  return useMutation({
    mutationFn: (body) => readData(apiClient.PUT("/me/payment-details", { body })),
    onSuccess: storeAccount,
  });
}

export function usePackages(): UseQueryResult<Package[], unknown> {
  return api.useQuery("get", "/me/packages");
}

export function useSavePackage(): Mutation<PackageInput> {
  return useMutation({ mutationFn: savePackage });
}

export function useDeletePackage(): Mutation<string> {
  return useMutation({
    mutationFn: (id) => apiClient.DELETE("/me/packages/{id}", { params: { path: { id } } }),
  });
}

export function usePortfolio(): UseQueryResult<PortfolioItem[], unknown> {
  return api.useQuery("get", "/me/portfolio");
}

export function useAddPortfolioPhotos(): Mutation<{ mediaIds: string[]; caption: string }> {
  return useMutation({ mutationFn: ({ mediaIds, caption }) => addPortfolioPhotos(mediaIds, caption) });
}

export function useSavePortfolioItem(): Mutation<PortfolioItem> {
  return useMutation({ mutationFn: savePortfolioItem });
}

export function useDeletePortfolioItem(): Mutation<string> {
  return useMutation({
    mutationFn: (id) => apiClient.DELETE("/me/portfolio/{id}", { params: { path: { id } } }),
  });
}
