function requireUrl(url: string | undefined): string {
  if (!url)
    throw new Error(
      "LAMHA_API_URL or LAMHA_APP_URL is unset: globalSetup.ts sets them before the tests run.",
    );
  return url;
}

export const getApiUrl = (): string => requireUrl(process.env.LAMHA_API_URL);
export const getAppUrl = (): string => requireUrl(process.env.LAMHA_APP_URL);
