import { Fragment, type ReactElement } from 'react';

import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { radii } from '@/constants/theme';

export const ReaderSkeleton = (): ReactElement => (
  <Skeleton>
    {[1, 2, 3].map((key) => (
      <Fragment key={key}>
        <SkeletonBlock width={36} height={36} borderRadius={radii.full} />
        <SkeletonBlock height={32} />
        <SkeletonBlock width="60%" height={32} alignSelf="flex-end" />
        <SkeletonBlock />
        <SkeletonBlock width="75%" />
      </Fragment>
    ))}
  </Skeleton>
);
