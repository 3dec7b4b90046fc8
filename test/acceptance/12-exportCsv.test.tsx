import { buildBook } from '../builders';
import { pressButton, pressTab, renderApp } from '../renderApp';
import { decodeFile, waitForSharedFile } from '../sharedFiles';

it('offers a file with a header row and 2 data rows for a library of 2 books', async () => {
  const records = [buildBook({ title: 'The Salt Road' }), buildBook({ title: 'Tide Tables' })];
  const { services } = await renderApp({ records });
  await pressTab('Settings');

  await pressButton('Export CSV');

  const file = await waitForSharedFile(services);
  expect(decodeFile(file).trim().split('\r\n')).toEqual([
    expect.stringMatching(/^Title,Authors,ISBN,/),
    expect.stringMatching(/^The Salt Road,Imogen Harte,/),
    expect.stringMatching(/^Tide Tables,Imogen Harte,/),
  ]);
});
