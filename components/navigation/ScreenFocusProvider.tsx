import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { IsScreenFocusedContext } from '@/contexts/IsScreenFocusedContext';

interface Props {
  children: ReactNode;
}

export const ScreenFocusProvider = ({ children }: Props): ReactElement => (
  <IsScreenFocusedContext value={useIsFocused()}>{children}</IsScreenFocusedContext>
);
