import type { ReactElement } from 'react';
import { alpha, corner, size } from '@/tokens/measures';
import { themedStyles } from '@/tokens/theme';
import type { Action } from './action';
import { Glyph } from './Glyph';
import type { Icon } from './icons';
import { Touch } from './Touch';

interface RoundButtonProps extends Action {
  icon: Icon;
  variant?: 'soft' | 'plain' | 'primary';
  disabled?: boolean;
  testID?: string;
}

export function RoundButton({
  label,
  icon,
  variant = 'soft',
  ...rest
}: RoundButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touch
      aria-label={label}
      style={[styles.round, styles[variant], rest.disabled && styles.disabled]}
      {...rest}
    >
      <Glyph icon={icon} tone={variant === 'primary' ? 'onStrong' : 'ink'} />
    </Touch>
  );
}

const useStyles = themedStyles((theme) => ({
  round: {
    width: size.target,
    height: size.target,
    borderRadius: corner.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  soft: { backgroundColor: theme.well },
  plain: {},
  primary: { backgroundColor: theme.tones.accent.strong },
  disabled: { opacity: alpha.faded },
}));
