// A pattern, because the build and the phone have different URL parsers and must agree.
// It allows no path, which Socket.IO would take for a namespace.
const HTTPS_ADDRESS = /^https:\/\/[^\s/?#@]+\/*$/i;

export const NO_API_ADDRESS =
  "Set BINNACLE_API_URL to your server's https:// address, with no path, in .env or the environment (see docs/phones.md).";

/** The server's address with no closing slash, or null unless it is an HTTPS one. */
export function parseApiAddress(setting: string | undefined): string | null {
  const address = setting?.trim() ?? '';
  if (!HTTPS_ADDRESS.test(address)) return null;
  return address.replace(/^https/i, 'https').replace(/\/+$/, '');
}
