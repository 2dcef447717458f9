import { useCopySummary } from '../../hooks/useCopySummary.js';
import { Button } from '../ui/Button.js';

export function CopySummaryButton({ report }) {
  const { copy, wasCopied, problem } = useCopySummary(report);
  if (wasCopied) return <Button label="Copied" icon="check" onPress={copy} />;
  return <Button label={problem ?? 'Copy summary'} kind={problem ? 'danger' : 'secondary'} onPress={copy} />;
}
