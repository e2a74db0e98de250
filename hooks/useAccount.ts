import { createContext, useContext } from "react";

import type { Account } from "@/stores/auth";
import { getToday, type IsoDate } from "@/utils/dates";

/** An account that has finished profile set-up. */
export type CompleteAccount = Account & {
  [Key in "role" | "name" | "cityId" | "country" | "timeZone" | "currency"]: NonNullable<Account[Key]>;
};

export function isAccountComplete(account: Account): account is CompleteAccount {
  return account.cityId !== null && (account.role === "freelancer" || account.role === "studio");
}

export const AccountContext = createContext<CompleteAccount | null>(null);

/** Returns the signed-in user's account. Sign-in and set-up screens read `useAuth` instead. */
export function useAccount(): CompleteAccount {
  const account = useContext(AccountContext);
  if (!account) throw new Error("useAccount was called before profile set-up");
  return account;
}

/** Returns today's date in the user's city. */
export function useToday(): IsoDate {
  return getToday(useAccount().timeZone);
}
