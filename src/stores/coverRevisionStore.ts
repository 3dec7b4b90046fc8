import { createStore } from 'zustand';

/** Counts covers that arrived after their book, so that a failed image is loaded again. */
export const coverRevisionStore = createStore<number>(() => 0);
