/** Input limits that the server also enforces. Text lengths count characters. */
export const limits = {
  nameLength: 120,
  messageLength: 4_000,
  descriptionLength: 5_000,
  agreementLength: 50_000,
  quotationItemCount: 200,
  checklistItemCount: 500,
  eventCount: 30,
  amount: 1_000_000_000_000,
  quantity: 100_000,
  backupByteCount: 200 * 1024 * 1024,
} as const;
