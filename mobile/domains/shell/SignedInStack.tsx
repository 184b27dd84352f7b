import { hasPlan } from '@career/rules/learner/state';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { useDownload } from '../content/hooks';
import { catalogDownload } from '../content/repository';
import { useSyncQuery } from '../learner/background';
import { selectLearner } from '../learner/selectors';
import { useAppSelector } from '../store/hooks';
import { Awaited } from './Awaited';
import { ScreenStack } from './ScreenStack';

interface SignedInStackProps {
  needsPlan?: boolean;
}

/** Only a phone that has never synced waits here; later starts show what is stored. */
function SyncedStack({ needsPlan }: SignedInStackProps): ReactElement {
  const { t } = useTranslation();
  const hasSnapshot = useAppSelector((state) => state.ledger.snapshot !== null);
  const hasCatalog = useAppSelector((state) => state.catalog.skills.length > 0);
  const isPlanned = useAppSelector((state) => hasPlan(selectLearner(state)));
  const syncing = useSyncQuery();
  const catalog = useDownload(catalogDownload);
  if (hasSnapshot && hasCatalog) {
    return needsPlan && !isPlanned ? <Redirect href="/onboarding" /> : <ScreenStack />;
  }
  return (
    <Screen title={t('common.appName')}>
      {hasSnapshot ? (
        <Awaited {...catalog} />
      ) : (
        <Awaited
          isLoading={!syncing.error || syncing.isFetching}
          error={syncing.error}
          retry={syncing.refetch}
        />
      )}
    </Screen>
  );
}

export function SignedInStack(props: SignedInStackProps): ReactElement {
  const signedIn = useAppSelector((state) => state.account.signedIn);
  return signedIn ? <SyncedStack {...props} /> : <Redirect href="/welcome" />;
}
