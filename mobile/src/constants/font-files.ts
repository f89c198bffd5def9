import { BarlowCondensed_700Bold_Italic } from '@expo-google-fonts/barlow-condensed/700Bold_Italic';
import { WorkSans_400Regular } from '@expo-google-fonts/work-sans/400Regular';
import { WorkSans_500Medium } from '@expo-google-fonts/work-sans/500Medium';
import { WorkSans_600SemiBold } from '@expo-google-fonts/work-sans/600SemiBold';
import { fonts } from './typography';

export const fontFiles = {
  [fonts.display]: BarlowCondensed_700Bold_Italic,
  [fonts.regular]: WorkSans_400Regular,
  [fonts.medium]: WorkSans_500Medium,
  [fonts.semibold]: WorkSans_600SemiBold,
  [fonts.icons]: require('../../assets/ionicons.ttf'),
};
