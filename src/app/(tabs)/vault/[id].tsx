import { useLocalSearchParams } from 'expo-router';

import { VaultItemScreen } from '@/components/vault/VaultItemScreen';

export default function VaultItemRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <VaultItemScreen key={id} id={id} />;
}
