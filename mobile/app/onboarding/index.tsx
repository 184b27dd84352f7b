export { ResumeScreen as default } from '@/domains/onboarding/ResumeScreen';
