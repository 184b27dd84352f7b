export { StoredResumeScreen as default } from '@/domains/settings/StoredResumeScreen';
