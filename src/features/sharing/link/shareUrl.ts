import { encodePayload } from './payload';
import type { SharedItem } from './sharedItem';

// An https link is recognised on any host, because the sender's build may have another base URL.
// The payload ends in a word character, which leaves out a full stop after the link.
const LINK_PATTERN = /(?:endleaf:\/\/share\b\/?#?|\/share\/?#(?=\d+\.))([\w.-]*\w)?/i;

/** The payload is in the fragment, which a browser does not send to the host of `baseUrl`. */
export function createShareUrl(item: SharedItem, baseUrl: string | null): string {
  const address = baseUrl === null ? 'endleaf://share' : `${baseUrl}/share`;
  return `${address}#${encodePayload(item)}`;
}

/** Returns the payload of the first share link in `text`, or null when it has no share link. */
export function findSharePayload(text: string): string | null {
  const match = LINK_PATTERN.exec(text);
  return match ? (match[1] ?? '') : null;
}
