import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';

export default function Index(): ReactElement {
  return <Screen title={Constants.expoConfig?.name} />;
}
