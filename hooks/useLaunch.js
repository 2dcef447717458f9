import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useServices } from '../context/services.js';
import { FONT_FILES } from '../styles/fonts.js';

/** Loads the fonts, opens storage and recovers an interrupted run. */
export function useLaunch() {
  const { open } = useServices();
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const { isPending, error, refetch } = useQuery({
    queryKey: ['launch'],
    queryFn: () => open().then(() => true),
  });
  return { isPending: isPending || !(fontsLoaded || fontError), error, retry: refetch };
}
