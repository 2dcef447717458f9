import { ActivityIndicator } from 'react-native';
import { useColors } from '../styles/theme.js';
import { NotFound, UnexpectedError } from './trouble.js';
import { Screen } from './ui/Screen.js';

/** Hands a query's data to `children`, and shows loading, failure or "not found" until there is any. */
export function Loaded({ query: { data, error, refetch }, what, children }) {
  const colors = useColors();
  if (data) return children(data);
  if (error) return <UnexpectedError retry={refetch} />;
  if (data === null) return <NotFound what={what} />;
  return (
    <Screen>
      <ActivityIndicator aria-label="Loading" color={colors.brand} size="large" style={{ flex: 1 }} />
    </Screen>
  );
}
