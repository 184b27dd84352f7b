export { PracticeScreen as default } from '@/domains/player/routes';
