import { bookMetaSchema } from '@/domain/bookMeta';
import {
  MAX_COVER_BYTE_COUNT,
  type CoverDownloader,
  type LookupTier,
} from '@/services/LookupServices';

const RETRYABLE_CLIENT_STATUSES = [408, 429];

function sendRequest(url: string, acceptedTypes: string, signal: AbortSignal): Promise<Response> {
  // A cookie would let the provider link one reader's requests.
  return fetch(url, { headers: { Accept: acceptedTypes }, credentials: 'omit', signal });
}

/** A provider that answers GET {baseUrl}/{isbn13} with a BookMeta or with status 404. */
export function createHttpLookupTier(baseUrl: string): LookupTier {
  return {
    async lookupIsbn(isbn13, signal) {
      const response = await sendRequest(`${baseUrl}/${isbn13}`, 'application/json', signal);
      if (response.status === 404) return null;
      if (!response.ok) throw new Error(`ISBN lookup failed with status ${response.status}`);
      return bookMetaSchema.parse(await response.json());
    },
  };
}

export function createHttpCoverDownloader(): CoverDownloader {
  return {
    async downloadCover(url, signal) {
      const response = await sendRequest(url, 'image/jpeg, image/png, image/webp', signal);
      if (response.status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(response.status)) {
        throw new Error(`Cover download failed with status ${response.status}`);
      }
      if (!response.ok) return null;
      if (Number(response.headers.get('Content-Length')) > MAX_COVER_BYTE_COUNT) return null;
      const bytes = new Uint8Array(await response.arrayBuffer());
      return bytes.length > MAX_COVER_BYTE_COUNT ? null : bytes;
    },
  };
}
