import {
  createContext,
  use,
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import Snackbar from 'react-native-paper/lib/module/components/Snackbar';
import { corner, duration, size, space } from '@/tokens/measures';
import { themedStyles } from '@/tokens/theme';
import { Glyph } from './Glyph';
import { CircleAlertIcon, CircleCheckIcon, InfoIcon } from './icons';
import { Row } from './Row';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

const ICONS = { info: InfoIcon, success: CircleCheckIcon, error: CircleAlertIcon };
const READING_MS_PER_CHARACTER = 70;

type ToastKind = keyof typeof ICONS;
type ShowToast = (message: string, kind?: ToastKind) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const show = use(ToastContext);
  if (!show) throw new Error('useToast needs a ToastProvider above it.');
  return show;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState({ serial: 0, message: '', kind: 'info' as ToastKind });
  const show = useCallback<ShowToast>(
    (message, kind = 'info') => setToast(({ serial }) => ({ serial: serial + 1, message, kind })),
    [],
  );
  // A new key restarts the timer, also for the same message twice.
  return (
    <ToastContext value={show}>
      {children}
      {toast.serial > 0 && <Toast key={toast.serial} message={toast.message} kind={toast.kind} />}
    </ToastContext>
  );
}

function Toast({ message, kind }: { message: string; kind: ToastKind }): ReactElement {
  const styles = useStyles();
  const [visible, setVisible] = useState(true);
  useAnnouncement(message);
  return (
    <Snackbar
      visible={visible}
      onDismiss={() => setVisible(false)}
      duration={Math.max(duration.toast, message.length * READING_MS_PER_CHARACTER)}
      wrapperStyle={styles.place}
      style={styles.toast}
    >
      <Row accessible role="alert">
        <Glyph icon={ICONS[kind]} tone="onStrong" />
        <Text variant="small" tone="onStrong">
          {message}
        </Text>
      </Row>
    </Snackbar>
  );
}

const useStyles = themedStyles((theme) => ({
  // Clear of the tab bar and of a footer's button, and never in the way of a tap.
  place: {
    bottom: size.button + space.xl,
    alignSelf: 'center',
    maxWidth: size.content,
    pointerEvents: 'none',
  },
  toast: { marginHorizontal: space.lg, borderRadius: corner.card, backgroundColor: theme.ink },
}));
