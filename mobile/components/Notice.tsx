import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/tokens/measures';
import type { Tone } from '@/tokens/palette';
import type { Action } from './action';
import { Card } from './Card';
import { Glyph } from './Glyph';
import { InfoIcon, XIcon, type Icon } from './icons';
import { RoundButton } from './RoundButton';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { TextLink } from './TextLink';
import { useAnnouncement } from './use-announcement';

interface NoticeProps {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: Icon;
  action?: Action;
  dismiss?: Action;
  /** Read out as it appears. */
  urgent?: boolean;
  testID?: string;
}

export function Notice({
  text,
  title,
  tone = 'accent',
  icon = InfoIcon,
  action,
  dismiss,
  urgent = tone === 'danger',
  testID,
}: NoticeProps): ReactElement {
  useAnnouncement(urgent ? text : undefined);
  return (
    <Card tone={tone} testID={testID}>
      <Row align="flex-start">
        <Glyph icon={icon} tone={tone} />
        <Stack gap="none" grow>
          <Stack
            accessible
            gap="xxs"
            {...(urgent ? { role: 'alert', 'aria-live': 'polite' } : null)}
          >
            {title ? <Text variant="label">{title}</Text> : null}
            <Text variant="small">{text}</Text>
          </Stack>
          {action && (
            <Row style={styles.action}>
              <TextLink {...action} tone={tone} />
            </Row>
          )}
        </Stack>
        {dismiss && (
          <View style={styles.dismiss}>
            <RoundButton icon={XIcon} variant="plain" {...dismiss} />
          </View>
        )}
      </Row>
    </Card>
  );
}

// The controls' targets reach into the card's padding.
const styles = StyleSheet.create({
  action: { marginBottom: -space.md },
  dismiss: { margin: -space.md, marginLeft: -space.sm },
});
