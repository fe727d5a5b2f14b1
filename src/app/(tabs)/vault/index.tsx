export { VaultListScreen as default } from '@/components/vault/VaultListScreen';
