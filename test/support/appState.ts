import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Records AppState listeners. The result reports a return to the foreground to them. */
export const mockAppState = (): (() => Promise<void>) => {
  const listeners = new Set<(state: 'active') => void>();
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return () => act(async () => listeners.forEach((listener) => listener('active')));
};
