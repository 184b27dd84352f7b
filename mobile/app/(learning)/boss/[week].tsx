export { BossScreen as default } from '@/domains/player/routes';
