import { useLocalSearchParams } from 'expo-router';
import { SettingsScreen } from '../components/settings/SettingsScreen.js';

export default function Settings() {
  return <SettingsScreen startsAtAdvanced={useLocalSearchParams().open === 'advanced'} />;
}
