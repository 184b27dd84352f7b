export { ProgressScreen as default } from '@/domains/progress/ProgressScreen';
