export { GeneratorScreen as default } from '@/components/generator/GeneratorScreen';
