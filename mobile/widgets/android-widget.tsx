import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ReactElement } from 'react';
import {
  FlexWidget,
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  TextWidget,
} from 'react-native-android-widget';
import { corner, space } from '@/tokens/measures';
import { DARK, LIGHT, type Palette } from '@/tokens/palette';
import { dayAt, WIDGET_NAME, type WidgetDay } from './model';

const STORAGE_KEY = 'widget-days-v1';

export function androidWidget(day: WidgetDay | undefined, palette: Palette): ReactElement {
  return (
    <FlexWidget
      clickAction={day ? 'OPEN_URI' : 'OPEN_APP'}
      clickActionData={{ uri: day?.url }}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: space.lg,
        borderRadius: corner.card,
        backgroundColor: palette.card,
        justifyContent: 'center',
      }}
    >
      <TextWidget
        text={day?.streak ?? ''}
        style={{ fontSize: 14, fontWeight: 'bold', color: palette.tones.accent.strong }}
      />
      <TextWidget text={day?.caption ?? ''} style={{ fontSize: 12, color: palette.muted }} />
      <TextWidget
        text={day?.title ?? ''}
        maxLines={2}
        style={{ fontSize: 16, fontWeight: 'bold', color: palette.ink }}
      />
    </FlexWidget>
  );
}

async function drawToday(): Promise<{ light: ReactElement; dark: ReactElement }> {
  const days = JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '[]') as WidgetDay[];
  const day = dayAt(days, Date.now());
  return { light: androidWidget(day, LIGHT), dark: androidWidget(day, DARK) };
}

export async function storeAndDraw(days: WidgetDay[]): Promise<void> {
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(days));
  await requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: drawToday });
}

/** Android asks every half hour, which is how the widget turns over after midnight. */
export function drawOnRequest(): void {
  registerWidgetTaskHandler(async ({ widgetAction, renderWidget }) => {
    if (widgetAction !== 'WIDGET_DELETED') renderWidget(await drawToday());
  });
}
