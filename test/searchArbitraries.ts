import fc from 'fast-check';

const WORDS = `sea season Séance ﬁne fine Straße İstanbul don’t Ёлка ΛΌΓΟΣ שָׁלוֹם كِتَاب किताब 读书 书
  がっこう ｶﾞｯｺｳ หนังสือ น้ำ 한국어 𠮷 𝐒ea ½ ™ ㎏ 42 😀 … e\u0301 \u00AD \u200D \uFEFF`.split(
  /[ \n]+/,
);
const QUERY_SYNTAX = `" “ ” ' * ^ - + : ( ) { } , ; % _ \\ ? \0 \uD800 AND OR NOT NEAR primaryText:`;

function joinFragments(fragments: string[], maxLength: number): fc.Arbitrary<string> {
  const unit = fc.oneof(
    { weight: 5, arbitrary: fc.constantFrom(...fragments) },
    { weight: 4, arbitrary: fc.constant(' ') },
    { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 2 }) },
  );
  return fc.string({ unit, maxLength, size: 'max' });
}

/** Text in many scripts, including characters whose length changes when they are folded. */
export const multilingualText = joinFragments(WORDS, 20);

export const multilingualQuery = joinFragments([...WORDS, '"', 's', 'tm', 'か', '한'], 4);

/** Words mixed with the syntax of FTS5 and SQL. */
export const queryWithSyntax = joinFragments([...QUERY_SYNTAX.split(' '), 'sea', '书'], 12);
