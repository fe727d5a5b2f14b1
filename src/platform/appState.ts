import { AppState, type AppStateStatus } from 'react-native';

export interface AppStateSource {
  getStatus(): AppStateStatus;
  /** Returns the function that removes `listener`. */
  subscribe(listener: (status: AppStateStatus) => void): () => void;
}

export const systemAppState: AppStateSource = {
  getStatus: () => AppState.currentState,
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
