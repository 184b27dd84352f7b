export { ReassessScreen as default } from '@/domains/reassessment/ReassessScreen';
