export { AccountKeyScreen as default } from '@/domains/account/AccountKeyScreen';
