import { Stack, useLocalSearchParams } from 'expo-router';

import { EditorScreen } from '@/components/editor/EditorScreen';

/** From iOS 26, the back swipe starts anywhere on the screen, where it would compete with the page's gestures. */
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export default function EditorRoute() {
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <EditorScreen key={documentId} documentId={documentId} />
    </>
  );
}
