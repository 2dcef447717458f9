import { HomeScreen } from '../components/home/HomeScreen.js';
import { Loaded } from '../components/Loaded.js';
import { useSites } from '../hooks/useResults.js';

export default function Home() {
  return <Loaded query={useSites()}>{(sites) => <HomeScreen sites={sites} />}</Loaded>;
}
