/** The dev server runs on the host that served the bundle. */
export function getDevApiUrl(hostname: string): string {
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? "4000"}`;
}
