import type { ReactElement, ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space, stroke, type Space } from '@/tokens/measures';
import { themedStyles } from '@/tokens/theme';
import { ScreenBar, type ScreenBarProps } from './ScreenBar';
import { ScreenTitle, type ScreenTitleProps } from './ScreenTitle';

interface ScreenProps
  extends
    Partial<ScreenTitleProps>,
    Pick<ScrollViewProps, 'refreshControl' | 'onContentSizeChange'> {
  bar?: ScreenBarProps;
  /** Stays at the foot, above the keyboard. */
  footer?: ReactNode;
  /** False when the child is a list, which scrolls by itself and takes LIST_PADDING. */
  scroll?: boolean;
  /** The tab bar already clears the home bar. */
  inTabs?: boolean;
  gap?: Space;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
  testID?: string;
}

export const LIST_PADDING = { padding: space.lg, paddingBottom: space.xxl };

export function Screen({
  title,
  subtitle,
  trailing,
  bar,
  footer,
  scroll = true,
  inTabs,
  gap = 'xl',
  scrollRef,
  children,
  testID,
  ...scrollProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safe = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: inTabs ? 0 : insets.bottom,
  };
  const heading = title ? (
    <ScreenTitle title={title} subtitle={subtitle} trailing={trailing} />
  ) : null;
  return (
    <View role="main" testID={testID} style={[styles.ground, safe]}>
      {/* Android draws edge to edge and no longer resizes for the keyboard, so it pads as iOS does. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {bar && (
          <View style={styles.column}>
            <ScreenBar {...bar} />
          </View>
        )}
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            tabIndex={Platform.OS === 'web' ? 0 : undefined}
            contentContainerStyle={[styles.column, styles.content, { gap: space[gap] }]}
            {...scrollProps}
          >
            {heading}
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.column, styles.fill]}>
            {heading && <View style={styles.fixedTitle}>{heading}</View>}
            {children}
          </View>
        )}
        {footer ? (
          <View style={styles.footerEdge}>
            <View style={[styles.column, styles.footer]}>{footer}</View>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  ground: { flex: 1, backgroundColor: theme.ground },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: size.content, alignSelf: 'center' },
  content: { ...LIST_PADDING, flexGrow: 1 },
  fixedTitle: { paddingHorizontal: space.lg, paddingTop: space.lg },
  footerEdge: { borderTopWidth: stroke.hairline, borderTopColor: theme.hairline },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
}));
