export { ReflectScreen as default } from '@/components/reflect/ReflectScreen';
