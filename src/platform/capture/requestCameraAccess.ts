import { Camera } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

/** Shows the permission prompt where the system still allows it, and otherwise opens the app's settings. */
export async function requestCameraAccess(): Promise<void> {
  // Android reports an expired one-time grant and "Ask every time" as denied, and only a prompt renews them.
  if (Platform.OS === 'android') {
    const { granted, canAskAgain } = await Camera.requestCameraPermissionsAsync();
    if (granted || canAskAgain) return;
  }
  await openSettings();
}
