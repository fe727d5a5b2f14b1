export { SharedImageScreen as default } from '@/components/decode/SharedImageScreen';
