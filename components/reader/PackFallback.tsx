import type { ReactElement, ReactNode } from 'react';

import { ScreenScrollView } from '@/components/navigation/ScreenScrollView';
import { ContentError } from '@/components/ui/ContentError';

interface Props {
  hasFailed: boolean;
  onRetry(): void;
  skeleton: ReactNode;
}

/** A screen's body while its packs are loading, or after one has failed to load. */
export const PackFallback = ({ hasFailed, onRetry, skeleton }: Props): ReactElement => (
  <ScreenScrollView>{hasFailed ? <ContentError onRetry={onRetry} /> : skeleton}</ScreenScrollView>
);
