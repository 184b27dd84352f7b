import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterPills } from '@/components/FilterPills';
import { Screen } from '@/components/Screen';
import { shortDate } from '@/core/format';
import { Awaited } from '../shell/Awaited';
import { backBar } from '../shell/back-bar';
import { FailureNotice } from '../shell/FailureNotice';
import { GapReport } from './GapReport';
import { useReports } from './hooks';

export function ReportScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { reports, ...fetching } = useReports();
  const report = reports.find((candidate) => candidate.id === id);
  return (
    <Screen bar={{ ...backBar(), title: t('report.title') }}>
      {reports.length > 1 && (
        <FilterPills
          scroll
          label={t('report.versions')}
          options={reports.map((one) => ({
            value: one.id,
            label: t('report.version', { version: one.version, date: shortDate(one.date) }),
          }))}
          value={id}
          onChange={(chosen) => router.setParams({ id: chosen })}
        />
      )}
      {report ? <GapReport report={report} /> : <Awaited {...fetching} />}
      {report && <FailureNotice error={fetching.error} onRetry={fetching.retry} />}
    </Screen>
  );
}
