import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../context/services.js';
import { reportText } from '../utils/present/reportText.js';
import { useAction } from './useAction.js';

const CONFIRM_FOR_MS = 3000;

export function useCopySummary(report) {
  const { outbox } = useServices();
  const { run, isSuccess, problem, reset } = useAction(async () => {
    await outbox.copy(reportText(report));
    AccessibilityInfo.announceForAccessibility('Summary copied');
  }, 'Not copied. Try again');

  useEffect(() => {
    if (!isSuccess) return undefined;
    const timer = setTimeout(reset, CONFIRM_FOR_MS);
    return () => clearTimeout(timer);
  }, [isSuccess, reset]);

  return { copy: run, wasCopied: isSuccess, problem };
}
