export { TodayScreen as default } from '@/domains/today/TodayScreen';
