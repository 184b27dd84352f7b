export { ReportScreen as default } from '@/domains/report/ReportScreen';
