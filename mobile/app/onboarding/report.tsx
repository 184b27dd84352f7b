export { DraftReportScreen as default } from '@/domains/onboarding/DraftReportScreen';
