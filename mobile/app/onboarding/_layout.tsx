export { SignedInStack as default } from '@/domains/shell/SignedInStack';
