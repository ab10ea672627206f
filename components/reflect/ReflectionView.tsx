import type { ReactElement } from 'react';

import { SourceNote } from '@/components/reader/SourceNote';
import { ActCard } from '@/components/reflect/ActCard';
import { ReflectionText } from '@/components/reflect/ReflectionText';
import { usePack } from '@/hooks/content/usePack';
import type { ReflectionDay } from '@/lib/reflections/reflectionDays';

interface Props {
  day: ReflectionDay;
}

export const ReflectionView = ({ day }: Props): ReactElement => {
  const { pack } = usePack('reflections');
  return (
    <>
      <ReflectionText reflection={day.reflection} />
      <ActCard day={day} />
      {pack && <SourceNote source={pack.source} />}
    </>
  );
};
