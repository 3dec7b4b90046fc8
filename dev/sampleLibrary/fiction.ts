import type { SampleBook } from './SampleBook';

/** Invented novels and poems by invented authors. */
export const SAMPLE_FICTION: SampleBook[] = [
  {
    title: 'The Salt Regent',
    authors: ['Imogen Harte'],
    year: 2019,
    pages: 412,
    status: 'read',
    rating: 4,
    tags: ['historical'],
    themes: ['power', 'loyalty'],
    art: { motif: 'arches', palette: ['#7d2424', '#2a1214', '#e0a84a', '#f7ead0'] },
    quotes: [
      {
        text: 'A throne is only a chair that everyone has agreed to be afraid of.',
        location: '38',
        comment: 'Her father says this as a joke. By the end it is her whole policy.',
        favorite: true,
        tags: ['power'],
      },
      {
        text: 'She had won every argument in the kingdom, and there was nobody left to tell her she was wrong.',
        location: '264',
      },
      {
        text: 'Loyalty, like salt, is noticed only when it is missing or when there is too much of it.',
        location: '391',
      },
    ],
    notes: [
      {
        text: 'The old king ruled by fear, and so nobody brought him bad news. The famine follows from that, not from the weather.',
        location: '112',
        tags: ['politics'],
      },
      {
        text: 'Every chapter opens with a meal, and the table gets emptier each time.',
        location: 'Chapter 20',
      },
    ],
    links: [
      {
        title: 'On Being Obeyed',
        comment: 'Okonjo explains in theory what Harte shows at one dinner table.',
      },
    ],
  },
  {
    title: 'Low Tide',
    authors: ['Søren Vestergaard'],
    year: 2022,
    pages: 236,
    status: 'reading',
    tags: ['literary fiction', 'translated'],
    themes: ['grief', 'the sea'],
    art: { motif: 'waves', palette: ['#dfe6df', '#1f4a5a', '#e2764a', '#16323d'] },
    quotes: [
      {
        text: 'For a year after the funeral I set out two cups, and was angry with the second one.',
        location: '17',
        favorite: true,
      },
      {
        text: 'The sea gives everything back eventually, but never in the shape you lent it.',
        location: '88',
      },
      {
        text: 'The neighbours allowed me a winter of mourning. By spring my sorrow had become bad manners.',
        location: '41',
      },
      {
        text: 'I am not afraid of forgetting her face. I am afraid of remembering only the photograph.',
        location: '63',
        comment: 'The same fear as the archive in Perihelion.',
      },
      {
        text: 'A widower learns which of the noises in a house were the marriage.',
        location: '102',
      },
      {
        text: 'After months of silence I heard myself speak, and it was only to the sea.',
        location: '119',
      },
    ],
    notes: [
      {
        text: 'He never says his wife’s name. I only noticed on the second reading.',
        location: '90',
      },
      {
        text: 'He does not weep at the grave, only months later, over a shopping list in her handwriting.',
        location: '55',
        tags: ['craft'],
      },
    ],
  },
  {
    title: 'The Lantern Year',
    authors: ['Mei-Lin Zhou'],
    year: 2016,
    pages: 328,
    status: 'want',
    tags: ['literary fiction'],
    themes: ['family', 'memory'],
  },
  {
    title: 'A Map of Small Rains',
    authors: ['Odile Marchand'],
    year: 2011,
    pages: 96,
    status: 'read',
    rating: 5,
    tags: ['poetry', 'translated'],
    themes: ['love', 'solitude'],
    quotes: [
      {
        text: 'I kept the window open\nnot for the air\nbut so the house would have something to say.',
        location: '12',
        favorite: true,
      },
      { text: 'We married as two roads do, without stopping.', location: '47' },
      {
        text: 'Loneliness knocks.\nSolitude has her own key\nand takes off her shoes.',
        location: '23',
      },
      {
        text: 'Love, at sixty,\nis the kettle filled for two\nby whoever wakes first.',
        location: '52',
        favorite: true,
      },
      {
        text: 'The dead are tidy guests.\nIt is grief\nthat leaves its coat on every chair.',
        location: '78',
      },
    ],
    notes: [
      {
        text: 'The poems to her husband get shorter as the years of marriage pass. Less to explain, or less to say?',
        location: '50',
        tags: ['questions'],
      },
    ],
  },
  {
    title: 'Perihelion',
    authors: ['Anika Raghunathan'],
    year: 2024,
    pages: 488,
    status: 'reading',
    tags: ['sci-fi'],
    themes: ['exile', 'memory'],
    art: { motif: 'orbits', palette: ['#141a33', '#6f7fc0', '#f2b84b', '#f1ecdd'] },
    quotes: [
      {
        text: 'By the ninth generation, home was a word we used for the direction the engines pointed.',
        location: '203',
        comment: 'The best line about emigration I know, and it is set on a spaceship.',
      },
      {
        text: 'What one person remembers is a memory. What everyone remembers and nobody saw is a homeland.',
        location: '96',
      },
      {
        text: 'The captain had no soldiers. She had the air supply, and good manners.',
        location: '171',
        tags: ['power'],
      },
      {
        text: 'Her grandmother still wore the key to a door eleven light years behind them.',
        location: '228',
      },
    ],
    notes: [
      {
        text: 'The ship’s archive forgets one day for each day it records. Who chooses which?',
        location: '150',
        tags: ['questions'],
      },
      {
        text: 'The engineers plant trees that will take two centuries to mature. Nobody aboard thinks this is generous.',
        location: '188',
      },
    ],
    links: [
      {
        title: 'Letters from the Border',
        comment: 'Two accounts of inheriting a country you have never seen.',
      },
    ],
  },
  {
    title: 'The Night Porter’s Ledger',
    authors: ['Callum Reyes'],
    year: 2020,
    pages: 352,
    status: 'read',
    rating: 3,
    tags: ['mystery'],
    themes: ['guilt'],
    art: { motif: 'skyline', palette: ['#24403f', '#0d1a1c', '#f0c969', '#f4ecd6'] },
    quotes: [
      {
        text: 'An innocent man forgets where he was on Tuesday. It takes a guilty one to remember the soup.',
        location: '141',
      },
      {
        text: 'He had been forgiven by everyone who did not know, and it was no comfort to his conscience.',
        location: '207',
      },
      {
        text: 'People confess at four in the morning, to whoever is paid to be awake.',
        location: '288',
        favorite: true,
      },
      {
        text: 'The rich never carry money. It would remind them that it can be counted.',
        location: '64',
      },
    ],
    notes: [
      {
        text: 'Every witness lies, and none of them about the murder. Each is hiding a smaller shame.',
        location: '230',
        tags: ['craft'],
      },
    ],
  },
  {
    title: 'Thistledown',
    authors: ['Brónagh Keane'],
    year: 2018,
    pages: 540,
    status: 'abandoned',
    rating: 2,
    tags: ['fantasy'],
    themes: ['ambition'],
    notes: [{ text: 'Stopped at the third prophecy. Lovely maps, though.', location: '210' }],
    quotes: [
      {
        text: 'He had wanted the throne all his life, and sat on it afraid of everyone who wanted power.',
        location: '77',
      },
    ],
  },
  {
    title: 'The Orchard Wall',
    authors: ['Edith Calloway'],
    year: 1887,
    pages: 604,
    status: 'want',
    tags: ['classics', 'victorian'],
    themes: ['marriage', 'family'],
    art: { motif: 'leaves', palette: ['#efe0c2', '#5b6b3a', '#b4482e', '#3a2c1c'] },
  },
];
