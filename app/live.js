import { Redirect } from 'expo-router';
import { LiveScreen } from '../components/live/LiveScreen.js';
import { NoLiveTest } from '../components/trouble.js';
import { useLiveRun } from '../hooks/useLiveRun.js';

export default function Live() {
  const run = useLiveRun('run');
  const lastRunId = useLiveRun('lastRunId');
  if (run) return <LiveScreen run={run} />;
  return lastRunId ? <Redirect href={`/runs/${lastRunId}`} /> : <NoLiveTest />;
}
