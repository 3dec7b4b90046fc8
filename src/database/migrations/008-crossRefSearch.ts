export const CROSS_REF_SEARCH_MIGRATION = `
CREATE VIRTUAL TABLE crossRefsSearch
USING fts5(primaryText, content = '', contentless_delete = 1, tokenize = 'ascii');
`;
