export { SkillsFoundScreen as default } from '@/domains/onboarding/SkillsFoundScreen';
