import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useMemo, useRef } from 'react';
import type { ServiceContext } from '@/types/dependencies';
import { useDependencies } from './useDependencies';
import { useStore } from './useStore';

export type ServiceMutation<Input = void, Result = void> = UseMutationResult<
  Result,
  Error,
  Input
> & {
  /** Like `mutate`, but ignored while a previous submission is pending. Forms use it. */
  submit: (input: Input, onSuccess?: (result: Result) => void) => void;
};

interface ServiceMutationOptions {
  /** The screen renders `error` itself, so only a failed write shows the error toast. */
  rendersError?: boolean;
}

export function useServiceContext(): ServiceContext {
  const dependencies = useDependencies();
  const store = useStore();
  return useMemo(() => ({ ...dependencies, store }), [dependencies, store]);
}

export function useServiceMutation<Input = void, Result = void>(
  service: (context: ServiceContext, input: Input) => Promise<Result>,
  { rendersError = false }: ServiceMutationOptions = {},
): ServiceMutation<Input, Result> {
  const context = useServiceContext();
  // `isPending` reaches the component one render later, which is too late for a queued second tap.
  const isSubmittingRef = useRef(false);
  const mutation = useMutation({
    mutationFn: (input: Input) => service(context, input),
    onSettled: () => {
      isSubmittingRef.current = false;
    },
    meta: { rendersError },
  });

  function submit(input: Input, onSuccess?: (result: Result) => void): void {
    if (!isSubmittingRef.current) {
      isSubmittingRef.current = true;
      mutation.mutate(input, { onSuccess: (result) => onSuccess?.(result) });
    }
  }

  return { ...mutation, submit };
}
