import { z } from 'zod';

import { BOOK_SORTS, type BookFilter } from '@/database/bookRepository';
import { BOOK_STATUSES } from '@/domain/records';
import { definePersistedStore } from '@/stores/persistedStore';

export const NO_FILTER: BookFilter = { status: null, tags: [], themes: [] };

export const libraryViewStore = definePersistedStore(
  'libraryView',
  z.object({
    layout: z.enum(['grid', 'list']),
    sort: z.enum(BOOK_SORTS),
    filter: z.object({
      status: z.enum(BOOK_STATUSES).nullable(),
      tags: z.array(z.string()),
      themes: z.array(z.string()),
    }),
  }),
  { layout: 'grid', sort: 'dateAdded', filter: NO_FILTER },
);
