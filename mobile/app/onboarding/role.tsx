export { RoleScreen as default } from '@/domains/onboarding/RoleScreen';
