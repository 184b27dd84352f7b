export { AccountScreen as default } from '@/domains/account/AccountScreen';
