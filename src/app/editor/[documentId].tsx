import { useLocalSearchParams } from 'expo-router';

import { EditorScreen } from '@/components/editor/EditorScreen';

export default function EditorRoute() {
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  return <EditorScreen key={documentId} documentId={documentId} />;
}
