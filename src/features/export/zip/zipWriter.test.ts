import { strFromU8, strToU8, unzipSync } from 'fflate';

import { createZipWriter, MAX_BLOCK_LENGTH } from './zipWriter';

it.each([0, 1, MAX_BLOCK_LENGTH, MAX_BLOCK_LENGTH + 1, 2 * MAX_BLOCK_LENGTH])(
  'writes a file of %i bytes that another reader unzips',
  (byteCount) => {
    const text = ''.padEnd(byteCount, 'abcdefg');
    const zipWriter = createZipWriter();
    zipWriter.addFile('file.txt', strToU8(text));

    const files = Object.values(unzipSync(zipWriter.finishArchive()));

    expect(files.map((bytes) => strFromU8(bytes))).toEqual([text]);
  },
);
