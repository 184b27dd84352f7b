import { t } from '@/core/i18n';
import type { LessonListing } from '../content/hooks';

export function lessonDetails({ itemTypes, minutes }: LessonListing): string {
  const types = itemTypes.map((type) => t(`common.itemTypes.${type}`)).join(' + ');
  return [types, t('common.minutes', { count: minutes })].filter(Boolean).join(' · ');
}
