export { SkillScreen as default } from '@/domains/progress/SkillScreen';
