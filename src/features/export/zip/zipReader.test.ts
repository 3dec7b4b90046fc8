import { Inflate, strFromU8, strToU8, zipSync } from 'fflate';
import { deflateRawSync } from 'node:zlib';

import { InvalidZipError, listZipEntries, readZipEntry } from './zipReader';
import { createZipWriter, DEFLATE_METHOD } from './zipWriter';

it.each([0, 9] as const)('reads an entry of compression level %i', (level) => {
  const archive = zipSync({
    'é.txt': [strToU8('text'), { level, comment: 'c', extra: { 9: strToU8('x') } }],
    b: strToU8('more'),
  });

  const files = listZipEntries(archive).map((entry) => [
    entry.path,
    strFromU8(readZipEntry(entry)),
  ]);

  expect(files).toEqual([
    ['é.txt', 'text'],
    ['b', 'more'],
  ]);
});

it('reads an entry of several chunks whose content contains zip signatures', () => {
  const text = 'PK\x03\x04PK\x07\x08PK\x01\x02PK\x05\x06'.repeat(10_000);
  const zipWriter = createZipWriter();
  zipWriter.addFile('cover.jpg', strToU8(text));

  const entries = listZipEntries(zipWriter.finishArchive());

  expect(entries.map((entry) => strFromU8(readZipEntry(entry)))).toEqual([text]);
});

it('stops at the first chunk that exceeds the declared byteCount', () => {
  const compressedBytes = deflateRawSync(new Uint8Array(50_000_000));
  const push = jest.spyOn(Inflate.prototype, 'push');

  expect(() =>
    readZipEntry({ path: 'a', method: DEFLATE_METHOD, byteCount: 10, compressedBytes }),
  ).toThrow(InvalidZipError);
  expect(push).toHaveBeenCalledTimes(1);
  push.mockRestore();
});
