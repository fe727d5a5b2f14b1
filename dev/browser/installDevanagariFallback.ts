import { NotoSansDevanagari_500Medium } from '@expo-google-fonts/noto-sans-devanagari/500Medium';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';
import { Asset } from 'expo-asset';

/** Phones have a system Devanagari font, and desktops may not. The browser loads these faces on first use. */
export function installDevanagariFallback(): void {
  for (const weight of [500, 600, 700, 800]) {
    const { uri } = Asset.fromModule(
      weight === 500 ? NotoSansDevanagari_500Medium : NotoSansDevanagari_700Bold,
    );
    document.fonts.add(new FontFace(`Archivo-${weight}`, `url("${uri}")`, { unicodeRange: 'U+0900-097F' }));
  }
}
