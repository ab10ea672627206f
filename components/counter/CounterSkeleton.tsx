import type { ReactElement } from 'react';

import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { radii } from '@/constants/theme';

export const CounterSkeleton = (): ReactElement => (
  <Skeleton>
    <SkeletonBlock width="45%" height={44} alignSelf="center" />
    <SkeletonBlock width="60%" height={18} alignSelf="center" />
    <SkeletonBlock width={220} height={220} borderRadius={radii.full} alignSelf="center" />
  </Skeleton>
);
