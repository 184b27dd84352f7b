import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView } from 'react-native';
import Dialog from 'react-native-paper/lib/module/components/Dialog/Dialog';
import { corner, size, space } from '@/tokens/measures';
import { themedStyles, useTheme } from '@/tokens/theme';
import type { Action } from './action';
import { Button } from './Button';
import { Stack } from './Stack';
import { Text } from './Text';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  text: string;
  confirm: Action;
  cancel: Action;
  danger?: boolean;
  /** While the confirmed work runs, the dialog cannot be left. */
  loading?: boolean;
  children?: ReactNode;
}

export function ConfirmDialog({
  visible,
  title,
  text,
  confirm,
  cancel,
  danger,
  loading,
  children,
}: ConfirmDialogProps): ReactElement | null {
  const styles = useStyles();
  const { scrim } = useTheme();
  if (!visible) return null;
  const dismiss = (): void => {
    if (!loading) cancel.onPress();
  };
  // Paper's own Portal neither holds keyboard focus nor rises above a native modal screen.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={dismiss}
      supportedOrientations={['portrait', 'landscape']}
    >
      <Dialog
        visible
        onDismiss={dismiss}
        theme={{ colors: { backdrop: scrim } }}
        style={styles.dialog}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <Stack gap="sm">
            <Text variant="headline">{title}</Text>
            <Text tone="muted">{text}</Text>
            {children}
          </Stack>
          <Stack gap="sm">
            <Button {...confirm} variant={danger ? 'danger' : 'primary'} loading={loading} />
            <Button {...cancel} variant="secondary" disabled={loading} />
          </Stack>
        </ScrollView>
      </Dialog>
    </Modal>
  );
}

const useStyles = themedStyles((theme) => ({
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: size.dialog,
    maxHeight: '90%',
    marginHorizontal: space.none,
    borderRadius: corner.dialog,
    backgroundColor: theme.card,
  },
  content: { gap: space.xl, paddingHorizontal: space.xl, paddingBottom: space.xl },
}));
