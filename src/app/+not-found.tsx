import { router, useFocusEffect } from 'expo-router';

function openScanner(): void {
  router.dismissTo('/scan');
}

/** The root path and every unknown path open the Scanner. */
export default function UnknownRoute() {
  useFocusEffect(openScanner);
  return null;
}
