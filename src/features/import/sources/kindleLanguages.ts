/**
 * The words of a clipping's metadata line, in lower case. Each is a noun without its possessive,
 * which changes between firmware versions.
 */
export interface KindleKeywords {
  highlight: string[];
  note: string[];
  bookmark: string[];
  article?: string[];
  /** Words that the page number follows. */
  pagePrefix?: string[];
  /** Words that follow the page number. */
  pageSuffix?: string[];
  location: string[];
  /** What a Kindle writes in place of text past the publisher's quota, in its own case. */
  limitMessage?: string[];
}

interface KindleLanguage extends KindleKeywords {
  /** Space-separated, as inflected in a date. Absent where months are numbered. */
  months?: string;
}

export const KINDLE_LANGUAGES: Record<string, KindleLanguage> = {
  en: {
    highlight: ['highlight'],
    note: ['note'],
    bookmark: ['bookmark'],
    article: ['clip this article'],
    pagePrefix: ['page'],
    location: ['location', 'loc.'],
    limitMessage: ['<You have reached the clipping limit for this item>'],
    months: 'january february march april may june july august september october november december',
  },
  de: {
    highlight: ['markierung'],
    note: ['notiz'],
    bookmark: ['lesezeichen'],
    pagePrefix: ['seite'],
    location: ['position', 'pos.'],
    months: 'januar februar märz april mai juni juli august september oktober november dezember',
  },
  fr: {
    highlight: ['surlignement'],
    note: ['note'],
    bookmark: ['signet'],
    pagePrefix: ['page'],
    location: ['emplacement'],
    months: 'janvier février mars avril mai juin juillet août septembre octobre novembre décembre',
  },
  es: {
    highlight: ['subrayado', 'resaltado'],
    note: ['nota'],
    bookmark: ['marcador'],
    pagePrefix: ['página'],
    location: ['posición'],
    months:
      'enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre',
  },
  it: {
    highlight: ['evidenziazione'],
    note: ['nota'],
    bookmark: ['segnalibro'],
    pagePrefix: ['pagina'],
    location: ['posizione'],
    months:
      'gennaio febbraio marzo aprile maggio giugno luglio agosto settembre ottobre novembre dicembre',
  },
  pt: {
    highlight: ['destaque'],
    note: ['nota'],
    bookmark: ['marcador'],
    pagePrefix: ['página'],
    location: ['posição'],
    months:
      'janeiro fevereiro março abril maio junho julho agosto setembro outubro novembro dezembro',
  },
  nl: {
    highlight: ['highlight', 'markering'],
    note: ['notitie'],
    bookmark: ['bladwijzer'],
    pagePrefix: ['pagina'],
    location: ['locatie'],
    months:
      'januari februari maart april mei juni juli augustus september oktober november december',
  },
  ru: {
    highlight: ['выделенный отрывок'],
    note: ['заметка'],
    bookmark: ['закладка'],
    pagePrefix: ['странице'],
    location: ['место', 'месте'],
    limitMessage: [
      '<Вы достигли максимального количества элементов буфера обмена для этого содержимого>',
    ],
    months: 'января февраля марта апреля мая июня июля августа сентября октября ноября декабря',
  },
  ja: {
    highlight: ['ハイライト'],
    note: ['メモ'],
    bookmark: ['ブックマーク'],
    pageSuffix: ['ページ'],
    location: ['位置'],
    limitMessage: ['<このアイテムのクリップの上限に達しました>'],
  },
  zh: {
    highlight: ['标注'],
    note: ['笔记'],
    bookmark: ['书签'],
    pageSuffix: ['页'],
    location: ['位置'],
  },
};

/** Returns the words of every language, because one line can mix languages. */
export function listKindleKeywords(category: keyof KindleKeywords): string[] {
  return [
    ...new Set(Object.values(KINDLE_LANGUAGES).flatMap((language) => language[category] ?? [])),
  ];
}
