import { focusManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

// Polling stops while the app is out of sight, and every query is read again on its return.
focusManager.setEventListener((setFocused) => {
  setFocused(AppState.currentState !== 'background');
  const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
  return () => subscription.remove();
});

export const queries = new QueryClient({
  defaultOptions: {
    queries: {
      // An answer is dropped with the last screen that shows it.
      gcTime: 0,
      // The server may be on a network that has no internet, and a failure is shown at once, with Retry.
      networkMode: 'always',
      retry: false,
    },
  },
});
