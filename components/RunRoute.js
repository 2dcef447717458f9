import { useLocalSearchParams } from 'expo-router';
import { useReport } from '../hooks/useResults.js';
import { Loaded } from './Loaded.js';

/** Shows a screen for the run that the address names. */
export function RunRoute({ screen: RunScreen }) {
  return (
    <Loaded query={useReport(useLocalSearchParams().id)} what="Test">
      {(report) => <RunScreen report={report} />}
    </Loaded>
  );
}
