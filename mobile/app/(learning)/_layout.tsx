import type { ReactElement } from 'react';
import { SignedInStack } from '@/domains/shell/SignedInStack';

// Here a crash leaves the store running, so that it goes on saving and syncing.
export { CrashScreen as ErrorBoundary } from '@/domains/shell/CrashScreen';

/** A screen opened by a link, a reminder or a widget has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };

export default function LearningLayout(): ReactElement {
  return <SignedInStack needsPlan />;
}
