import { Redirect, useLocalSearchParams } from 'expo-router';
import { Loaded } from '../components/Loaded.js';
import { NewTestScreen } from '../components/setup/NewTestScreen.js';
import { useLiveRun } from '../hooks/useLiveRun.js';
import { useSites } from '../hooks/useResults.js';

export default function NewTest() {
  const { siteId } = useLocalSearchParams();
  const query = useSites();
  if (useLiveRun('run')) return <Redirect href="/live" />;
  return <Loaded query={query}>{(sites) => <NewTestScreen sites={sites} siteId={siteId} />}</Loaded>;
}
