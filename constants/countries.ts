export const countries = ["PK", "IN", "AE", "GB", "US", "CA"] as const;

export type Country = (typeof countries)[number];

/** Dialling code and a national mobile number for the placeholder. */
export const phoneFormats: Record<Country, { diallingCode: string; example: string }> = {
  PK: { diallingCode: "+92", example: "301 2345678" },
  IN: { diallingCode: "+91", example: "81234 56789" },
  AE: { diallingCode: "+971", example: "50 123 4567" },
  GB: { diallingCode: "+44", example: "7400 123456" },
  US: { diallingCode: "+1", example: "201 555 0123" },
  CA: { diallingCode: "+1", example: "506 234 5678" },
};
