import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { StorageTrouble, UnexpectedError } from '../components/trouble.js';
import { useLaunch } from '../hooks/useLaunch.js';

preventAutoHideAsync();

// A link straight to any screen still has Home behind it.
export const unstable_settings = { anchor: 'index' };

export const ErrorBoundary = UnexpectedError;

export default function Layout() {
  const { isPending, error, retry } = useLaunch();
  const theme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  useEffect(() => {
    if (!isPending) hideAsync();
  }, [isPending]);

  if (isPending) return null;
  if (error) return <StorageTrouble error={error} retry={retry} />;
  return (
    <GestureHandlerRootView>
      <StatusBar style="auto" />
      <ThemeProvider value={theme}>
        <Stack screenOptions={{ headerShown: false }} />
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
