import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { selectRecords } from '@/database/readRecords';
import { listResearchLinks } from '@/database/researchLinkRepository';
import { editRecord } from '@/database/writeRecords';
import type { ResearchLink } from '@/domain/records';
import { fillField, pressButton, pressControl, pressTab, renderApp } from '@test/renderApp';

async function openLinks() {
  const app = await renderApp();
  await pressTab('Settings');
  await pressButton(/^Research links/);
  await screen.findByText('WorldCat');
  return app;
}

async function chooseMenuAction(linkName: string, actionName: string) {
  await pressButton(`More actions for ${linkName}`);
  await pressButton(actionName);
}

async function expectListedNames(expectedNames: string[]) {
  await waitFor(() => {
    const labels = screen
      .queryAllByRole('switch')
      .map((element) => element.props.accessibilityLabel);
    expect(labels).toEqual(expectedNames.map((name) => `Show ${name}`));
  });
}

describe('list', () => {
  it('starts with Open Library and WorldCat', async () => {
    await openLinks();
    await expectListedNames(['Open Library', 'WorldCat']);
  });

  it('counts only enabled links in Settings', async () => {
    await openLinks();
    await pressControl('switch', 'Show WorldCat');
    await pressButton('Back');
    expect(await screen.findByText('1 enabled')).toBeOnTheScreen();
  });

  it('moves a link from its menu', async () => {
    await openLinks();
    await chooseMenuAction('WorldCat', 'Move up');
    await expectListedNames(['WorldCat', 'Open Library']);
  });

  it('moves a link by screen-reader action', async () => {
    await openLinks();
    fireEvent(screen.getByRole('button', { name: /^Open Library,/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'Move down' },
    });
    await expectListedNames(['WorldCat', 'Open Library']);
  });

  it('offers no Move up for the first link', async () => {
    await openLinks();
    await pressButton('More actions for Open Library');
    await screen.findByText('Move down');
    expect(screen.queryByText('Move up')).toBeNull();
  });

  it('shows the stored order again when a move cannot be saved', async () => {
    const { services } = await openLinks();
    const connection = await services.openSqlDatabase();
    await connection.run('PRAGMA query_only = ON');
    await chooseMenuAction('WorldCat', 'Move up');
    await screen.findByText('That change could not be saved. Try again.');
    await expectListedNames(['Open Library', 'WorldCat']);
  });

  it('restores a deleted link to its position on Undo', async () => {
    await openLinks();
    await chooseMenuAction('Open Library', 'Delete');
    await expectListedNames(['WorldCat']);
    await pressButton('Undo');
    await expectListedNames(['Open Library', 'WorldCat']);
  });

  it('shows the empty state after the last link is deleted', async () => {
    await openLinks();
    await chooseMenuAction('Open Library', 'Delete');
    await chooseMenuAction('WorldCat', 'Delete');
    expect(await screen.findByText('No research links')).toBeOnTheScreen();
  });

  it('adds a preset at the end', async () => {
    await openLinks();
    await pressButton('Add link');
    await pressButton(/^Google Scholar/);
    await pressButton('Back');
    await expectListedNames(['Open Library', 'WorldCat', 'Google Scholar']);
  });
});

describe('editor', () => {
  async function fillNewLink(address: string) {
    await pressButton('Add link');
    await pressButton(/^Any other site/);
    await fillField('Name', 'Town');
    await fillField('Address', address);
  }

  it('adds a typed link', async () => {
    await openLinks();
    await fillNewLink('https://town.example/?q={title}');
    await pressButton('Save');
    await expectListedNames(['Open Library', 'WorldCat', 'Town']);
  });

  it('builds a link from the address of a library catalog', async () => {
    const { database } = await openLinks();
    await pressButton('Add link');
    await pressButton(/^Your library’s catalogue/);
    await pressButton(/^Koha/);
    await fillField('Catalogue address', 'town.example');
    await pressButton('Save');
    await screen.findByText('My library');
    expect((await listResearchLinks(database))[2].template).toBe(
      'https://town.example/cgi-bin/koha/opac-search.pl?q={title}%20{author}',
    );
  });

  it('replaces the selection with a placeholder', async () => {
    await openLinks();
    await fillNewLink('https://town.example/?q=salt&page=1');
    fireEvent(screen.getByLabelText('Address'), 'selectionChange', {
      nativeEvent: { selection: { start: 24, end: 28 } },
    });
    await pressButton('Insert title');
    expect(screen.getByLabelText('Address')).toHaveDisplayValue(
      'https://town.example/?q={title}&page=1',
    );
  });

  it('shows the example URL while the address is typed', async () => {
    await openLinks();
    await fillNewLink('https://town.example/?q={title}');
    expect(await screen.findByText('https://town.example/?q=Jane%20Eyre')).toBeOnTheScreen();
  });

  it('refuses an address that is not http or https', async () => {
    const { database } = await openLinks();
    await fillNewLink('ftp://town.example/{title}');
    await pressButton('Save');
    await screen.findByText('Start the address with https:// or http://');
    expect(await listResearchLinks(database)).toHaveLength(2);
  });

  it('renames a link', async () => {
    await openLinks();
    await pressButton(/^WorldCat,/);
    await fillField('Name', 'Libraries');
    await pressButton('Save');
    await expectListedNames(['Open Library', 'Libraries']);
  });

  async function renameLinkAfter(concurrentChanges: Partial<ResearchLink>) {
    const { database } = await openLinks();
    await pressButton(/^WorldCat,/);
    await fillField('Name', 'Libraries');
    const [, link] = await listResearchLinks(database);
    await database.runTransaction((transaction) =>
      editRecord(transaction, 'researchLink', link.id, concurrentChanges),
    );
    await pressButton('Save');
    await screen.findByText('Libraries');
    return database;
  }

  it('saves an edit of a link that was purged while the form was open', async () => {
    await renameLinkAfter({ deleted: true, purged: true });
    await expectListedNames(['Open Library', 'Libraries']);
  });

  it('keeps a name that was saved while the form was open as a conflict copy', async () => {
    const database = await renameLinkAfter({ name: 'Holdings' });
    expect(await selectRecords(database, 'researchLink', 'WHERE deleted')).toMatchObject([
      { name: 'Holdings', deletionReason: 'conflict' },
    ]);
  });

  it('asks before discarding typed text', async () => {
    await openLinks();
    await fillNewLink('https://town.example');
    await pressButton('Close');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
