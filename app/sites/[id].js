import { useLocalSearchParams } from 'expo-router';
import { Loaded } from '../../components/Loaded.js';
import { SiteScreen } from '../../components/site/SiteScreen.js';
import { useSite } from '../../hooks/useResults.js';

export default function Site() {
  return (
    <Loaded query={useSite(useLocalSearchParams().id)} what="Site">
      {(site) => <SiteScreen site={site} />}
    </Loaded>
  );
}
