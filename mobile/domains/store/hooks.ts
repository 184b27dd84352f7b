import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useDispatch, useSelector } from 'react-redux';
import type { AppDispatch, AppState, AppThunk } from './store';

export const useAppSelector = useSelector.withTypes<AppState>();

export function useAppDispatch(): AppDispatch {
  return useDispatch() as AppDispatch;
}

/** Runs a thunk that calls the server, with the pending and failed states that a screen shows. */
export function useTask<Result, Input = void>(
  task: (input: Input) => AppThunk<Promise<Result>>,
  handlers: { onSuccess?: (result: Result) => void; onError?: (error: Error) => void } = {},
): UseMutationResult<Result, Error, Input> {
  const dispatch = useAppDispatch();
  return useMutation({ mutationFn: (input: Input) => dispatch(task(input)), ...handlers });
}
