import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/tokens/measures';
import type { Action } from './action';
import { ChevronLeftIcon, XIcon } from './icons';
import { RoundButton } from './RoundButton';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

export interface ScreenBarProps {
  back?: Action;
  close?: Action;
  title?: string;
  /** In place of the title: steps, or a meter. */
  centre?: ReactNode;
  trailing?: ReactNode;
}

export function ScreenBar({ back, close, title, centre, trailing }: ScreenBarProps): ReactElement {
  return (
    <Row gap="sm" style={styles.bar}>
      <View style={styles.side}>
        {back && <RoundButton icon={ChevronLeftIcon} variant="plain" {...back} />}
        {close && <RoundButton icon={XIcon} variant="plain" {...close} />}
      </View>
      <Stack grow>
        {title ? (
          <Text variant="heading" level={1} align="center">
            {title}
          </Text>
        ) : (
          centre
        )}
      </Stack>
      <View style={styles.side}>{trailing}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.xs, paddingVertical: space.xs },
  side: {
    minWidth: size.target,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
