import type { BoosterCategory } from '@career/rules/content/booster';
import type { Item } from '@career/rules/content/item';
import type { SkillInfo } from '@career/rules/content/skill';
import type { Tone } from '@/tokens/palette';
import {
  CompassIcon,
  EyeIcon,
  HandCoinsIcon,
  HandIcon,
  MessageCircleQuestionMarkIcon,
  MessageSquareHeartIcon,
  MessagesSquareIcon,
  NetworkIcon,
  PencilLineIcon,
  PresentationIcon,
  ScanSearchIcon,
  SignpostIcon,
  UsersIcon,
  WrenchIcon,
  type Icon,
} from './icons';

export interface Emblem {
  icon: Icon;
  tone: Tone;
}

export const SKILL_GROUP_EMBLEMS: Record<SkillInfo['group'], Emblem> = {
  people: { icon: UsersIcon, tone: 'violet' },
  direction: { icon: CompassIcon, tone: 'accent' },
  craft: { icon: WrenchIcon, tone: 'success' },
};

export const BOOSTER_EMBLEMS: Record<BoosterCategory, Emblem> = {
  feedback: { icon: MessageSquareHeartIcon, tone: 'accent' },
  'pay-and-promotion': { icon: HandCoinsIcon, tone: 'success' },
  meetings: { icon: PresentationIcon, tone: 'warning' },
  'office-politics': { icon: NetworkIcon, tone: 'violet' },
  visibility: { icon: EyeIcon, tone: 'accent' },
  'saying-no': { icon: HandIcon, tone: 'danger' },
};

export const ITEM_EMBLEMS: Record<Item['type'], Emblem> = {
  scenario: { icon: SignpostIcon, tone: 'accent' },
  roleplay: { icon: MessagesSquareIcon, tone: 'violet' },
  rewrite: { icon: PencilLineIcon, tone: 'success' },
  spot_gap: { icon: ScanSearchIcon, tone: 'warning' },
  question: { icon: MessageCircleQuestionMarkIcon, tone: 'accent' },
};
