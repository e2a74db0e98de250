function readUrl(variableName: string): string {
  const url = process.env[variableName];
  if (!url) throw new Error(`${variableName} is unset: globalSetup.ts sets it before the tests run.`);
  return url;
}

export const getApiUrl = (): string => readUrl("LAMHA_API_URL");
export const getAppUrl = (): string => readUrl("LAMHA_APP_URL");
