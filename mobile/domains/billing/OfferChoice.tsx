import type { OfferId } from '@career/rules/access/tier';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { ChoiceGroup } from '@/components/ChoiceGroup';
import { ChoiceRow } from '@/components/ChoiceRow';
import { percent } from '@/core/format';
import { formatPrice, type Offer, pricePerMonth, savingOf } from './billing';

export type Choice = OfferId | 'trial';

interface OfferChoiceProps {
  offers: Offer[];
  offersTrial: boolean;
  /** The plan that the learner is on. */
  current: OfferId | null;
  value: Choice | undefined;
  onChange(choice: Choice): void;
}

export function OfferChoice({
  offers,
  offersTrial,
  current,
  value,
  onChange,
}: OfferChoiceProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoiceGroup label={t('billing.choose')}>
      {offersTrial && (
        <ChoiceRow
          title={t('billing.trialTitle')}
          description={t('billing.trialText')}
          selected={value === 'trial'}
          onPress={() => onChange('trial')}
        />
      )}
      {offers.map((offer) => {
        const saving = savingOf(offer, offers);
        const badge =
          offer.id === current
            ? t('billing.current')
            : saving > 0 && t('billing.saving', { saving: percent(saving) });
        return (
          <ChoiceRow
            key={offer.id}
            title={t(`billing.offers.${offer.id}`)}
            description={t(`billing.price.${offer.id}`, {
              price: formatPrice(offer.price, offer.currency),
              perMonth: formatPrice(pricePerMonth(offer), offer.currency),
            })}
            trailing={badge && <Badge tone="success" label={badge} />}
            disabled={offer.id === current}
            selected={value === offer.id}
            onPress={() => onChange(offer.id)}
          />
        );
      })}
    </ChoiceGroup>
  );
}
