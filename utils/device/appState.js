import { AppState } from 'react-native';

export const appState = {
  /** Reports the current state too, in case the app left while a run was starting. */
  onChange(listener) {
    const subscription = AppState.addEventListener('change', listener);
    listener(AppState.currentState);
    return () => subscription.remove();
  },
};
