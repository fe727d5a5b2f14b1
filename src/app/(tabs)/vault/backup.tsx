export { BackupScreen as default } from '@/components/vault/BackupScreen';
