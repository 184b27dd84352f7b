export { BoostersScreen as default } from '@/domains/boosters/BoostersScreen';
