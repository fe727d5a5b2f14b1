import Constants from 'expo-constants';

export function getCompanionPackageName(): string {
  return Constants.expoConfig?.extra?.companionPackageName;
}

export function getCompanionStoreUrl(): string {
  return `https://play.google.com/store/apps/details?id=${encodeURIComponent(getCompanionPackageName())}`;
}
