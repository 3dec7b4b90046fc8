import { scene } from './scene';
import { enterThematicQuery } from '../e2e/thematicQuery';

scene('thematic results and related passages', async ({ app, captureState }) => {
  await enterThematicQuery(app, 'sample', 'monarchy');
  await app.getText(/^Quotes · /).waitFor();
  await captureState('thematic-results');

  await app.fillField(/^Search books/, 'grandparents');
  await app.pressButton(/^My grandmother kept the key/);
  await app.getText('Link these books').first().waitFor();
  await captureState('related-passages');

  await app.getText('Link these books').first().click();
  await app.getText('Books linked').first().waitFor();
  await captureState('related-passages-linked');
});

scene('thematic search without results', async ({ app, captureState }) => {
  await enterThematicQuery(app, 'reset', 'jealousy');
  await app.getText('No matches').waitFor();
  await captureState('thematic-no-matches');

  await app.fillField(/^Search books/, 'ensomhed');
  await app.getText('Thematic search works in English').waitFor();
  await captureState('thematic-english-only');
});

scene('thematic search while indexing', async ({ app, captureState }) => {
  await enterThematicQuery(app, 'large', 'power');
  await app.getText('Preparing thematic search').waitFor();
  await captureState('thematic-indexing');
});

for (const model of ['unsupported', 'failing']) {
  scene(`thematic search with model=${model}`, async ({ app, captureState }) => {
    await app.openPreview({ library: 'sample', model });
    await app.pressTab('Search');
    await app.getText(/^Thematic search .* this phone/).waitFor();
    await captureState(`thematic-${model}`);
    await app.fillField(/^Search books/, 'power');
    await app.getText(/^Books · /).waitFor();
    await captureState(`thematic-${model}-keyword`);
  });
}
