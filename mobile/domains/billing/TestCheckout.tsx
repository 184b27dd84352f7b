import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { FilterPills } from '@/components/FilterPills';
import { formatPrice, type Offer } from './billing';
import type { TestAnswer } from './local-billing';

const ANSWERS = ['approve', 'defer', 'decline'] as const;

interface TestCheckoutProps {
  offer: Offer;
  replacesPlan: boolean;
  onAnswer(answer: TestAnswer): void;
}

/** Stands where a store's own payment sheet would. */
export function TestCheckout({ offer, replacesPlan, onAnswer }: TestCheckoutProps): ReactElement {
  const { t } = useTranslation();
  const [answer, setAnswer] = useState<(typeof ANSWERS)[number]>('approve');
  const text = t('billing.checkoutText', { price: formatPrice(offer.price, offer.currency) });
  return (
    <ConfirmDialog
      visible
      title={t('billing.checkoutTitle', { offer: t(`billing.offers.${offer.id}`) })}
      text={replacesPlan ? `${t('billing.checkoutReplaces')} ${text}` : text}
      confirm={{ label: t('billing.confirm'), onPress: () => onAnswer(answer) }}
      cancel={{ label: t('common.cancel'), onPress: () => onAnswer('cancel') }}
    >
      <FilterPills
        label={t('billing.checkoutAnswer')}
        options={ANSWERS.map((value) => ({ value, label: t(`billing.answers.${value}`) }))}
        value={answer}
        onChange={setAnswer}
      />
    </ConfirmDialog>
  );
}
