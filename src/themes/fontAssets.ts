import loraRegular from '@expo-google-fonts/lora/400Regular/Lora_400Regular.ttf';
import loraItalic from '@expo-google-fonts/lora/400Regular_Italic/Lora_400Regular_Italic.ttf';
import loraMedium from '@expo-google-fonts/lora/500Medium/Lora_500Medium.ttf';
import loraSemibold from '@expo-google-fonts/lora/600SemiBold/Lora_600SemiBold.ttf';
import loraSemiboldItalic from '@expo-google-fonts/lora/600SemiBold_Italic/Lora_600SemiBold_Italic.ttf';
import playfairSemibold from '@expo-google-fonts/playfair-display/600SemiBold/PlayfairDisplay_600SemiBold.ttf';

import { FONTS } from './typography';

export const FONT_ASSETS = {
  [FONTS.heading]: playfairSemibold,
  [FONTS.regular]: loraRegular,
  [FONTS.medium]: loraMedium,
  [FONTS.semibold]: loraSemibold,
  [FONTS.italic]: loraItalic,
  [FONTS.semiboldItalic]: loraSemiboldItalic,
};
