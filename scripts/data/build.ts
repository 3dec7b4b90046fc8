import { buildBookIndex } from './buildBookIndex';

console.log(buildBookIndex() ? 'Built the book index.' : 'The book index is up to date.');
