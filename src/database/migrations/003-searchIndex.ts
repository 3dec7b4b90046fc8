// The app normalizes text itself, so the tokenizer only has to split at spaces. The tables store
// no copy of the text; their rowid is the record's rowId.
const INDEX_OPTIONS = `content = '', contentless_delete = 1, tokenize = 'ascii', prefix = '1 2 3'`;

export const SEARCH_INDEX_MIGRATION = `
CREATE VIRTUAL TABLE booksSearch USING fts5(primaryText, secondaryText, labelText, ${INDEX_OPTIONS});
CREATE VIRTUAL TABLE notesSearch USING fts5(primaryText, secondaryText, labelText, ${INDEX_OPTIONS});
CREATE VIRTUAL TABLE quotesSearch USING fts5(primaryText, secondaryText, labelText, ${INDEX_OPTIONS});
`;
