import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';

const ROWS = [
  ['lessons', 'oneAWeek', 'all'],
  ['boosters', 'oneADay', 'all'],
  ['ahead', 'no', 'yes'],
  ['rest', 'yes', 'yes'],
] as const;

export function TierTable(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="sm" aria-hidden>
        <View style={styles.name} />
        <Text variant="label" tone="muted" align="center" style={styles.value}>
          {t('billing.tiers.free')}
        </Text>
        <Text variant="label" tone="accent" align="center" style={styles.value}>
          {t('billing.tiers.pro')}
        </Text>
      </Row>
      {ROWS.map((row) => {
        const [name = '', free = '', pro = ''] = row.map((key) => t(`billing.compare.${key}`));
        return (
          <Row
            key={row[0]}
            gap="sm"
            accessible
            role="group"
            aria-label={t('billing.compare.row', { name, free, pro })}
          >
            <Text variant="small" style={styles.name}>
              {name}
            </Text>
            <Text variant="small" tone="muted" align="center" style={styles.value}>
              {free}
            </Text>
            <Text variant="label" tone="accent" align="center" style={styles.value}>
              {pro}
            </Text>
          </Row>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({ name: { flex: 2 }, value: { flex: 1 } });
