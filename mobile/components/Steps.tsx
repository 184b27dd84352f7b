import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { corner, size, space, stroke } from '@/tokens/measures';
import { themedStyles } from '@/tokens/theme';
import { Glyph } from './Glyph';
import { CheckIcon } from './icons';
import { Row } from './Row';
import { Text } from './Text';
import { useNarrow } from './use-narrow';

interface StepsProps {
  steps: readonly string[];
  /** Counted from 0. */
  current: number;
  /** What is read out, such as "Step 1 of 3: Résumé". */
  label: string;
}

export function Steps({ steps, current, label }: StepsProps): ReactElement {
  const styles = useStyles();
  const narrow = useNarrow();
  return (
    <Row accessible role="img" aria-label={label} gap="sm" justify="center">
      {steps.map((step, index) => (
        <Fragment key={step}>
          {index > 0 && <View style={[styles.line, index <= current && styles.reached]} />}
          <View style={[styles.number, index <= current && styles.reached]}>
            {index < current ? (
              <Glyph icon={CheckIcon} tone="onStrong" size={size.iconSmall} />
            ) : (
              <Text variant="tag" tone={index === current ? 'onStrong' : 'muted'}>
                {index + 1}
              </Text>
            )}
          </View>
          {(!narrow || index === current) && (
            <Text
              variant={index === current ? 'tag' : 'caption'}
              tone={index === current ? 'accent' : 'muted'}
            >
              {step}
            </Text>
          )}
        </Fragment>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  number: {
    minWidth: size.mark,
    minHeight: size.mark,
    paddingHorizontal: space.xs,
    borderRadius: corner.pill,
    backgroundColor: theme.well,
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: { flex: 1, maxWidth: space.xxl, height: stroke.hairline, backgroundColor: theme.hairline },
  reached: { backgroundColor: theme.tones.accent.strong },
}));
