import { Spacer, Text, VStack } from '@expo/ui/swift-ui';
import { font, widgetURL } from '@expo/ui/swift-ui/modifiers';
import { createWidget } from 'expo-widgets';
import type { ReactElement } from 'react';
import { WIDGET_NAME, type WidgetDay } from './model';

/** It is turned into a string and run outside the app, so it can use no value of this module. */
function NextLesson(props: Partial<WidgetDay>): ReactElement {
  'widget';
  return (
    <VStack alignment="leading" spacing={4} modifiers={[widgetURL(props.url ?? 'careerskills://')]}>
      <Text modifiers={[font({ size: 14, weight: 'semibold' })]}>{props.streak ?? ''}</Text>
      <Spacer />
      <Text modifiers={[font({ size: 12 })]}>{props.caption ?? ''}</Text>
      <Text modifiers={[font({ size: 16, weight: 'bold' })]}>{props.title ?? ''}</Text>
    </VStack>
  );
}

export const appleWidget = createWidget(WIDGET_NAME, NextLesson);
