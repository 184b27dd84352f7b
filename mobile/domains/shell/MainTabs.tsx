import { Tabs, useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Glyph } from '@/components/Glyph';
import { CalendarDaysIcon, ChartNoAxesColumnIcon, HouseIcon, ZapIcon } from '@/components/icons';
import { size, space } from '@/tokens/measures';
import { useTheme } from '@/tokens/theme';
import { typeScale } from '@/tokens/type-scale';

const TABS = [
  { name: 'index', title: 'today.title', icon: HouseIcon },
  { name: 'plan', title: 'plan.title', icon: CalendarDaysIcon },
  { name: 'boosters', title: 'boosters.title', icon: ZapIcon },
  { name: 'progress', title: 'progress.title', icon: ChartNoAxesColumnIcon },
] as const;

/** On the web a tab left behind stays in the page, where the keyboard would still reach it. */
function HiddenWhenLeft({ children }: { children: ReactNode }): ReactElement {
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  return (
    <View style={[{ flex: 1 }, isHidden && ({ visibility: 'hidden' } as object)]}>{children}</View>
  );
}

export function MainTabs(): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenLayout={({ children }) => <HiddenWhenLeft>{children}</HiddenWhenLeft>}
      screenOptions={{
        headerShown: false,
        sceneStyle: { backgroundColor: theme.ground },
        tabBarActiveTintColor: theme.tones.accent.strong,
        tabBarInactiveTintColor: theme.muted,
        tabBarLabelStyle: typeScale.tag,
        tabBarStyle: {
          backgroundColor: theme.ground,
          borderTopColor: theme.hairline,
          height: size.button + space.md + bottom,
        },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(title),
            tabBarIcon: ({ focused }) => (
              <Glyph icon={icon} size={size.mark} tone={focused ? 'accent' : 'muted'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
