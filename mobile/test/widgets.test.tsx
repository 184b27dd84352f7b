import { SKILL_IDS } from '@career/rules/content/skill';
import { assess } from '@career/rules/report/assess';
import { Actor } from '@career/rules/story/actor';
import { DAY_MS, momentAt } from '@career/rules/time/date';
import { buildWidgetTree } from 'react-native-android-widget/lib/commonjs/api/build-widget-tree';
import { widgetTimeline } from '@/domains/widgets/timeline';
import { LIGHT } from '@/tokens/palette';
import { androidWidget } from '@/widgets/android-widget';
import { appleWidget } from '@/widgets/apple-widget';
import { dayAt } from '@/widgets/model';

jest.mock('expo-widgets', () => ({ createWidget: (_name, layout) => layout }));
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));

const noon = new Date(2027, 2, 1, 12);
const now = momentAt(noon.getTime(), -noon.getTimezoneOffset());

function timeline() {
  const levels = SKILL_IDS.map((skillId) => ({
    skillId,
    level: 'missing' as const,
    evidence: null,
  }));
  const actor = new Actor(
    assess(levels, Object.fromEntries(SKILL_IDS.slice(0, 12).map((id) => [id, 1]))),
    now,
  );
  actor.lesson(actor.learner.plan.weeks[0].lessonIds[0], [1, 1]);
  return widgetTimeline(actor.learner, now, (id) => `Title of ${id}`);
}

test('the widget stays right after midnight, and offers only what the tier opens', () => {
  const after = (days) => dayAt(timeline(), now.at + days * DAY_MS);
  expect(after(1)).toMatchObject({ streak: '1-day streak', url: 'careerskills://practice' });
  expect(after(2)?.streak).toBe('Start your streak');
  expect(after(7)?.url).toMatch(/^careerskills:\/\/lesson\/[a-z-]+-01$/);
});

test('signed out, it shows nothing of the learner', () => {
  expect(widgetTimeline(null, now, String)).toEqual([
    { from: 0, streak: '', caption: '', title: 'Career Skills', url: 'careerskills://' },
  ]);
});

test('both trees hold the streak, the lesson and its link', () => {
  const day = timeline()[7];
  const node = (type, props) => ({ type, props });
  // As on the phone, the iOS layout is a string that sees only these globals.
  const globals = {
    _jsx: node,
    _jsxs: node,
    _jsxDEV: node,
    VStack: 'VStack',
    Text: 'Text',
    Spacer: 'Spacer',
    font: Object,
    widgetURL: String,
  };
  const layout = new Function(...Object.keys(globals), `return (${appleWidget})`)(
    ...Object.values(globals),
  );
  for (const tree of [layout(day), buildWidgetTree(androidWidget(day, LIGHT))]) {
    for (const part of [day.streak, day.title, day.url])
      expect(JSON.stringify(tree)).toContain(part);
  }
});
