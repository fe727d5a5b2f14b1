import Feather from '@expo/vector-icons/Feather';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Archivo_500Medium } from '@expo-google-fonts/archivo/500Medium';
import { Archivo_600SemiBold } from '@expo-google-fonts/archivo/600SemiBold';
import { Archivo_700Bold } from '@expo-google-fonts/archivo/700Bold';
import { Archivo_800ExtraBold } from '@expo-google-fonts/archivo/800ExtraBold';
import { Archivo_900Black } from '@expo-google-fonts/archivo/900Black';
import { loadAsync } from 'expo-font';

export function loadFonts(): Promise<void> {
  return loadAsync({
    'Archivo-500': Archivo_500Medium,
    'Archivo-600': Archivo_600SemiBold,
    'Archivo-700': Archivo_700Bold,
    'Archivo-800': Archivo_800ExtraBold,
    'Archivo-900': Archivo_900Black,
    ...Feather.font,
    ...MaterialCommunityIcons.font,
  });
}
