/** Replaces `expo-router` for a screen that is rendered alone, always focused, with a history. */
import { useEffect } from 'react';

export const router = {
  push: jest.fn(),
  navigate: jest.fn(),
  replace: jest.fn(),
  setParams: jest.fn(),
  back: jest.fn(),
  canGoBack: () => true,
};

export const useFocusEffect = (effect) => useEffect(effect, [effect]);

export const navigation = { navigate: jest.fn() };

export const useNavigation = () => navigation;
