import { createLazyScreen } from '@/components/navigation/createLazyScreen';

export default createLazyScreen(async () => (await import('@/components/vault/BackupScreen')).BackupScreen);
