export { RecapScreen as default } from '@/domains/progress/RecapScreen';
