import type { ReportsReply } from '@career/rules/api/replies';
import type { Report } from '@career/rules/report/report';
import { useQuery } from '@tanstack/react-query';
import { api } from '@/core/api';
import type { Fetching } from '../content/hooks';
import { usePlannedLearner } from '../learner/hooks';

/** The latest first. The current one is on the phone; earlier ones come from the server. */
export function useReports(): Fetching & { reports: Report[] } {
  const { report } = usePlannedLearner();
  const query = useQuery({
    queryKey: ['reports', report.id],
    queryFn: () => api.get<ReportsReply>('/reports'),
    enabled: report.version > 1,
  });
  return {
    reports: query.data?.reports ?? [report],
    isLoading: query.isFetching,
    error: query.error,
    retry: query.refetch,
  };
}
