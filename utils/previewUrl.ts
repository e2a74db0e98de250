// Without "@" the authority has no credentials. The last label starts with a letter, which excludes IP addresses.
const PREVIEW_URL = /^https:\/\/([^\s/\\?#@:]+\.[^\s/\\?#@:.\d][^\s/\\?#@:.]*\.?)(:\d+)?([/?#].*)?$/i;

/** Returns the host of an https URL with a domain name and no credentials, or else null. */
export function getPreviewHost(url: string): string | null {
  return PREVIEW_URL.exec(url)?.[1]?.toLowerCase() ?? null;
}
