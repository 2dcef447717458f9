import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { messageFor } from '../utils/refusal.js';

export const STORAGE_ADVICE = 'Free some space on the phone and try again.';

/** Something that a tap does. A second tap while it runs is ignored, and a failure becomes `problem`. */
export function useAction(perform, failureMessage) {
  const isRunning = useRef(false);
  const { mutate, isPending, isSuccess, data, error, reset } = useMutation({
    mutationFn: perform,
    onSettled: () => (isRunning.current = false),
  });

  function run(argument) {
    if (isRunning.current) return;
    isRunning.current = true;
    mutate(argument);
  }

  return {
    run,
    isPending,
    isSuccess,
    result: data,
    problem: error && messageFor(error, failureMessage),
    reset,
  };
}
