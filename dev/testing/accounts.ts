import type { Account } from "@/stores/auth";

/** Returns a Lahore studio with a complete profile. */
export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: "00000000-0000-4000-8000-000000000001",
    role: "studio",
    name: "Gulmohar Films",
    phone: "+923012345678",
    email: null,
    cityId: "pk-lahore",
    country: "PK",
    timeZone: "Asia/Karachi",
    currency: "PKR",
    location: null,
    logoId: null,
    roles: [],
    bio: "",
    skills: [],
    dayRate: null,
    ratingAverage: null,
    ratingCount: 0,
    idStatus: "none",
    hasStudioBadge: false,
    language: "en",
    theme: "system",
    mutedNotificationKinds: [],
    paymentDetails: { upiId: null, iban: null, walletNumber: null, accountTitle: null, taxNumber: null },
    ...overrides,
  };
}
