import { router } from 'expo-router';
import { useToast } from '@/components/Toast';
import { useTask } from '../store/hooks';
import { draftNextPlan } from './repository';

/** For "Change target role" and "Start a new plan". */
export function useStartNextPlan(): { start: () => void; isPending: boolean } {
  const toast = useToast();
  const { mutate, isPending } = useTask(draftNextPlan, {
    onSuccess: () => router.navigate('/onboarding/role'),
    onError: (error) => toast(error.message, 'error'),
  });
  return { start: () => mutate(), isPending };
}
