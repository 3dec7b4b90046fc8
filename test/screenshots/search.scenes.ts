import { scene } from './scene';

const SEARCH_FIELD = 'Search books, notes and quotes';

scene('keyword search', async ({ app, captureState }) => {
  await app.openPreview({ library: 'sample' });
  await app.pressTab('Search');
  await app.getControl('button', 'Another quote').waitFor();
  await captureState('search-idle');
  await app.pressButton('Related passages');
  await app.getControl('progressbar', 'Loading').waitFor({ state: 'detached' });
  await captureState('search-idle-related');
  await app.fillField(SEARCH_FIELD, 'pow');
  await captureState('search-keyword');
  await app.page.keyboard.press('Enter');
  await app.fillField(SEARCH_FIELD, 'harte father');
  await captureState('search-keyword-author');
  await app.fillField(SEARCH_FIELD, 'the');
  await captureState('search-keyword-many');
  await app.pressButton(/^See all \d+ books$/);
  await captureState('search-all-books');
  await app.pressButton('Back');
  await app.fillField(SEARCH_FIELD, 'zeppelin');
  await captureState('search-no-matches');
  await app.pressButton('Clear search');
  await captureState('search-recent');
});

scene('browsing passages', async ({ app, captureState }) => {
  await app.openPreview({ library: 'sample' });
  await app.pressTab('Search');
  await app.pressButton(/^All notes/);
  await app.getText(/^Every chapter opens/).waitFor();
  await captureState('passages-notes');
  await app.fillField('Search notes', 'chap');
  await captureState('passages-matches');
  await app.pressButton('Clear search');
  await app.pressButton('Filter by tags');
  await captureState('passages-tag-sheet');
  await app.pressButton('Done');
  await app.pressButton('Back');
  await app.pressButton(/^Favourites/);
  await captureState('passages-favorites');
  await app.pressButton('Back');
  await app.pressButton(/^All quotes/);
  await captureState('passages-quotes');
  await app.pressButton(/^Filter by book/);
  await captureState('passages-book-sheet');
  await app.pressControl('radio', /^The Salt Regent/);
  await captureState('passages-filtered');
  await app.fillField('Search quotes', 'zeppelin');
  await captureState('passages-no-matches');
});

scene('search in one book', async ({ app, captureState }) => {
  await app.openPreview({ library: 'sample' });
  await app.pressButton(/^The Salt Regent/);
  await app.pressButton('More actions');
  await app.pressButton('Search this book');
  await captureState('book-search-idle');
  await app.fillField('Search this book’s notes and quotes', 'her');
  await captureState('book-search-results');
});

scene('search in an empty notebook', async ({ app, captureState }) => {
  await app.openPreview();
  await app.pressTab('Search');
  await captureState('search-idle-empty');
  await app.pressButton(/^Favourites/);
  await captureState('passages-empty');
});
