export { WelcomeScreen as default } from '@/domains/account/WelcomeScreen';
