export { LessonScreen as default } from '@/domains/player/routes';
