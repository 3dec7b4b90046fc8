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
  await app.getText(/^Books · /).waitFor();
  await captureState('search-keyword');
  await app.page.keyboard.press('Enter');
  await app.fillField(SEARCH_FIELD, 'harte father');
  await app.getText(/^Author: /).waitFor();
  await captureState('search-keyword-author');
  await app.fillField(SEARCH_FIELD, 'the');
  await app.getText(/^Cross-references · /).waitFor();
  await captureState('search-keyword-many');
  await app.pressButton(/^See all \d+ books$/);
  await app.getText(/^\d+ matches$/).waitFor();
  await captureState('search-all-books');
  await app.pressButton('Back');
  await app.fillField(SEARCH_FIELD, 'zeppelin');
  await app.getText('No matches').waitFor();
  await captureState('search-no-matches');
  await app.pressButton('Clear search');
  await app.getText('Recent searches').waitFor();
  await captureState('search-recent');
});

scene('browsing passages', async ({ app, captureState }) => {
  await app.openPreview({ library: 'sample' });
  await app.pressTab('Search');
  await app.pressButton(/^All notes/);
  await app.getText(/^Every chapter opens/).waitFor();
  await captureState('passages-notes');
  await app.fillField('Search notes', 'chap');
  await app.getText(/^\d+ match/).waitFor();
  await captureState('passages-matches');
  await app.pressButton('Clear search');
  await app.pressButton('Filter by tags');
  await captureState('passages-tag-sheet');
  await app.pressButton('Done');
  await app.pressButton('Back');
  await app.pressButton(/^Favourites/);
  await app.getText(/^\d+ quotes from/).waitFor();
  await captureState('passages-favorites');
  await app.pressButton('Back');
  await app.pressButton(/^All quotes/);
  await app.getText(/^\d+ quotes from/).waitFor();
  await captureState('passages-quotes');
  await app.pressButton(/^Filter by book/);
  await captureState('passages-book-sheet');
  await app.pressControl('radio', /^The Salt Regent/);
  await app.getText(/^\d+ quotes from 1 book$/).waitFor();
  await captureState('passages-filtered');
  await app.fillField('Search quotes', 'zeppelin');
  await app.getText('No matches').waitFor();
  await captureState('passages-no-matches');
});

scene('search in one book', async ({ app, captureState }) => {
  await app.openPreview({ library: 'sample' });
  await app.pressButton(/^The Salt Regent/);
  await app.pressButton('More actions');
  await app.pressButton('Search this book');
  await captureState('book-search-idle');
  await app.fillField('Search this book’s notes and quotes', 'her');
  await app.getText(/^Quotes · /).waitFor();
  await captureState('book-search-results');
});

scene('search in an empty notebook', async ({ app, captureState }) => {
  await app.openPreview();
  await app.pressTab('Search');
  await app.getText('A quote a day').waitFor();
  await captureState('search-idle-empty');
  await app.pressButton(/^Favourites/);
  await app.getText('No favourites yet').waitFor();
  await captureState('passages-empty');
});
