import { create } from "zustand";

import type { Schemas } from "@/api/types";
import { getServices } from "@/services/registry";

export type Account = Schemas["Account"];

export interface Session {
  token: string;
  user: Account;
}

export const useAuth = create<{ session: Session | null }>(() => ({ session: null }));

/** An unreadable secure store counts as signed out. The user's cache and outbox are not touched. */
export async function restoreSession(): Promise<void> {
  const stored = await getServices()
    .session.read()
    .catch(() => null);
  useAuth.setState({ session: stored as Session | null });
}

export async function startSession(session: Session): Promise<void> {
  await getServices().session.write(session);
  useAuth.setState({ session });
}

/** Replaces the stored account, unless its user has signed out since it was requested. */
export async function storeAccount(user: Account): Promise<void> {
  const { session } = useAuth.getState();
  if (session?.user.id === user.id) await startSession({ token: session.token, user });
}

/** Forgets the token and the account. The user's cache and outbox are not touched. */
export async function endSession(): Promise<void> {
  useAuth.setState({ session: null });
  await getServices().session.clear();
}

export function getAuthHeaders(): Record<string, string> {
  const { session } = useAuth.getState();
  return session ? { Authorization: `Bearer ${session.token}` } : {};
}
