import { useEffect } from 'react';
import { useServices } from '../context/services.js';
import { reportText } from '../utils/present/reportText.js';
import { useAction } from './useAction.js';
import { useAnnouncement } from './useAnnouncement.js';

const CONFIRM_FOR_MS = 3000;

export function useCopySummary(report) {
  const { outbox } = useServices();
  const { run, isSuccess, problem, reset } = useAction(
    () => outbox.copy(reportText(report)),
    'Not copied. Try again',
  );
  useAnnouncement(isSuccess && 'Summary copied');

  useEffect(() => {
    if (!isSuccess) return undefined;
    const timer = setTimeout(reset, CONFIRM_FOR_MS);
    return () => clearTimeout(timer);
  }, [isSuccess, reset]);

  return { copy: run, wasCopied: isSuccess, problem };
}
