export { BoosterScreen as default } from '@/domains/player/routes';
