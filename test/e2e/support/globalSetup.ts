export { startEnvironment as default } from '@/test/e2e/support/environment';
