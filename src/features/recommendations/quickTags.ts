/** Tags that a reader can add with one tap. Each is a label key and an exact descriptor alias. */
export const QUICK_TAGS = {
  Fiction: [
    'literary',
    'classics',
    'historical',
    'fantasy',
    'science fiction',
    'mystery',
    'thriller',
    'romance',
    'horror',
    'humour',
  ],
  'Non-fiction': [
    'history',
    'memoir',
    'philosophy',
    'psychology',
    'science',
    'nature',
    'politics',
    'business',
  ],
  About: ['love', 'family', 'grief', 'power', 'war', 'identity', 'coming of age'],
};
