import type { SampleBook } from './SampleBook';

/** Invented non-fiction by invented authors. */
export const SAMPLE_NON_FICTION: SampleBook[] = [
  {
    title: 'A Year Above the Treeline',
    authors: ['Tomás Aldana'],
    year: 2015,
    pages: 274,
    status: 'read',
    rating: 5,
    publisher: 'Cairn Press',
    tags: ['nature', 'memoir'],
    themes: ['solitude', 'attention'],
    art: { motif: 'hills', palette: ['#ecd7b0', '#2f4a43', '#d2602f', '#26362f'] },
    quotes: [
      {
        text: 'It took three months of silence before I heard anything that was not myself.',
        location: '61',
        favorite: true,
      },
      {
        text: 'The mountain does not reward patience. It only outlasts everything else.',
        location: '190',
      },
      { text: 'I was lonely until November. After that I was merely alone.', location: '88' },
      {
        text: 'The lichen on my doorstep grows a millimetre a year. It was this size when my father died, near enough.',
        location: '143',
      },
      {
        text: 'To learn the name of a bird is the quickest way to stop looking at it.',
        location: '212',
        comment: 'Van der Meer says this about the labels beside paintings.',
      },
    ],
    notes: [
      {
        text: 'He walks the same mile every morning and lists what changed overnight. Try this with the canal path.',
        location: '74',
        tags: ['to try'],
      },
      {
        text: 'The whole year cost him less than two months of rent in the city. He counts it as wealth.',
        location: '251',
      },
    ],
    links: [
      {
        title: 'The Patient Eye',
        comment: 'The same discipline of looking, on a hillside and in a gallery.',
      },
    ],
  },
  {
    title: 'On Being Obeyed',
    authors: ['Ngozi Okonjo'],
    year: 2009,
    pages: 198,
    status: 'read',
    rating: 5,
    tags: ['philosophy', 'politics'],
    themes: ['power', 'freedom'],
    art: { motif: 'orbits', palette: ['#e9dfcb', '#2b2622', '#b3302a', '#2b2622'] },
    quotes: [
      {
        text: 'Authority is a loan that the governed renew each morning, mostly without reading the terms.',
        location: 'xii',
        favorite: true,
      },
      {
        text: 'The tyrant’s first casualty is his own information.',
        location: '83',
        comment: 'True of managers too.',
        tags: ['work'],
      },
      {
        text: 'A king loses his power on the day a clerk is no longer afraid to let the order wait.',
        location: '117',
      },
      {
        text: 'Liberty is rarely seized. It is handed in, like a coat, for the length of the emergency.',
        location: '152',
        favorite: true,
      },
      {
        text: 'Where everyone was only following instructions, the guilt is real and has no address.',
        location: '169',
      },
    ],
    notes: [
      {
        text: 'Three reasons people comply: habit, hope and dread. Only the last is expensive to maintain.',
        location: '40',
      },
      {
        text: 'Her test of a free country: can you insult the government and still get your passport renewed?',
        location: '158',
        tags: ['politics'],
      },
    ],
  },
  {
    title: 'The Patient Eye',
    authors: ['Judith van der Meer'],
    year: 2021,
    pages: 220,
    status: 'reading',
    tags: ['art', 'essays'],
    themes: ['attention'],
    quotes: [
      {
        text: 'Stand before the painting until you are bored, and then stay. It begins there.',
        location: '9',
      },
      {
        text: 'Most visitors read the name of the artist, and are then excused from looking.',
        location: '31',
      },
      {
        text: 'Attention is the only form of love that a stranger can accept.',
        location: '58',
        favorite: true,
      },
      {
        text: 'Every portrait outlives the last person who could say whether it was a likeness.',
        location: '104',
      },
    ],
    notes: [
      {
        text: 'Her exercise: look at one picture for twenty minutes, leave the room, then draw it from memory.',
        location: '44',
        tags: ['to try'],
      },
    ],
  },
  {
    title: 'Letters from the Border',
    authors: ['Samir Haddad'],
    year: 2013,
    pages: 310,
    status: 'read',
    rating: 4,
    tags: ['memoir', 'history'],
    themes: ['exile', 'family'],
    art: { motif: 'arches', palette: ['#1f4660', '#0f2433', '#e8c9a0', '#f6eddc'] },
    quotes: [
      {
        text: 'My grandmother kept the key for fifty years. The door, she knew, had been burned for firewood the first winter.',
        location: '5',
        favorite: true,
      },
      {
        text: 'A refugee has two countries: one that will not have him back, and one that asks when he is leaving.',
        location: '48',
      },
      {
        text: 'My father was witty in one language and polite in the other.',
        location: '97',
        favorite: true,
      },
      {
        text: 'We buried him in foreign ground, and so at last we owned a piece of it.',
        location: '276',
        comment: 'Had to put the book down here.',
      },
    ],
    notes: [
      {
        text: 'He translates his mother’s recipes but leaves the quantities in her words: a handful, enough, until it smells right.',
        location: '132',
      },
      {
        text: 'Each of the three brothers remembers the old house with a different number of rooms.',
        location: '201',
      },
    ],
  },
  {
    title: 'What the Moss Knows',
    authors: ['Freya Lindqvist'],
    year: 2023,
    pages: 256,
    status: 'want',
    tags: ['nature', 'science'],
    themes: ['time'],
    art: { motif: 'leaves', palette: ['#1d3326', '#7fa35b', '#e9d27a', '#f0ecd4'] },
  },
  {
    title: 'Enough',
    authors: ['Peter Achterberg'],
    year: 2017,
    pages: 180,
    status: 'read',
    rating: 3,
    tags: ['philosophy', 'economics'],
    themes: ['ambition', 'time'],
    quotes: [
      {
        text: 'We spend our hours to get money, and are surprised that the shop will not take returns.',
        location: '27',
      },
      {
        text: 'Nobody feels rich. Wealth is always the income of someone two streets away.',
        location: '52',
      },
      {
        text: 'Ambition is a ladder that adds a rung whenever you look up.',
        location: '90',
        tags: ['work'],
      },
      {
        text: 'Savings are not for buying things. They are for being free to say no.',
        location: '133',
      },
    ],
    notes: [{ text: 'Price things in days of work rather than in pounds.', tags: ['to try'] }],
  },
  {
    title: 'The Grain Ships',
    authors: ['Helena Voss'],
    year: 2005,
    pages: 466,
    status: 'want',
    tags: ['history', 'economics'],
    themes: ['the sea', 'empire'],
    art: { motif: 'waves', palette: ['#d9a441', '#3a2a1e', '#f6e9cb', '#2c1f15'] },
  },
];
