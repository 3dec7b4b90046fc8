import {
  DESCRIPTOR_KEYS,
  DESCRIPTOR_LABELS,
  type DescriptorKey,
} from '@/domain/recommendations/descriptors';

import { GENRE_ALIASES } from './aliases/genreAliases';
import { MOOD_AND_SETTING_ALIASES } from './aliases/moodAndSettingAliases';
import { SUBJECT_ALIASES } from './aliases/subjectAliases';
import { THEME_ALIASES } from './aliases/themeAliases';
import { createWordSet } from './labelWords';

export interface DescriptorAlias {
  key: DescriptorKey;
  text: string;
}

const COMMA_SEPARATED_ALIASES: Record<DescriptorKey, string> = {
  ...GENRE_ALIASES,
  ...SUBJECT_ALIASES,
  ...THEME_ALIASES,
  ...MOOD_AND_SETTING_ALIASES,
};

/** Every name of every descriptor, its key and label included. */
export const DESCRIPTOR_ALIASES: readonly DescriptorAlias[] = DESCRIPTOR_KEYS.flatMap((key) => {
  const texts = new Set([
    key.replaceAll('-', ' '),
    DESCRIPTOR_LABELS[key].toLowerCase(),
    ...COMMA_SEPARATED_ALIASES[key].split(', '),
  ]);
  return [...texts].map((text) => ({ key, text }));
});

/** These count only as a whole label, since they have other senses: "chance" in "second chance". */
export const AMBIGUOUS_ALIASES = createWordSet(`action advice aliens bio chance class
  cycling desire drama escape fashion focus gambling heroes letters longing loss modernism numbers
  plays racing running startups time trade walking words work`);
