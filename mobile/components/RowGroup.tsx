import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { space, stroke } from '@/tokens/measures';
import { themedStyles } from '@/tokens/theme';
import { Card } from './Card';

/** A card of rows with a hairline between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Card gap="none" style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={[styles.row, index > 0 && styles.ruled]}>
            {row}
          </View>
        ))}
    </Card>
  );
}

const useStyles = themedStyles((theme) => ({
  group: { paddingVertical: space.none },
  row: { paddingVertical: space.md },
  ruled: { borderTopWidth: stroke.hairline, borderTopColor: theme.hairline },
}));
