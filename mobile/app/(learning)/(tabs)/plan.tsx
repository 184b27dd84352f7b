export { PlanScreen as default } from '@/domains/plan/PlanScreen';
