import { hexToBytes } from '@noble/hashes/utils.js';

import { createUuidV5 } from './uuid';

it('matches the UUID v5 test vector of RFC 9562', () => {
  const dnsNamespace = hexToBytes('6ba7b8109dad11d180b400c04fd430c8');

  expect(createUuidV5('www.example.com', dnsNamespace)).toBe(
    '2ed6657d-e927-568b-95e1-2665a8aea6a2',
  );
});
