import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';

export const FONT_FILES = {
  Poppins_400Regular,
  Poppins_600SemiBold,
  Poppins_700Bold,
  ...Ionicons.font,
};
