import { createVocabulary, type Vocabulary } from './tokenizer';
import wordLists from '../../../assets/model/vocabulary.json';

let vocabulary: Vocabulary | undefined;

/** Builds the map on first use, which keeps that work out of the launch. */
export function getBundledVocabulary(): Vocabulary {
  vocabulary ??= createVocabulary(wordLists.split('\n'));
  return vocabulary;
}
