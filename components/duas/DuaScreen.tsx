import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DuaDetails } from '@/components/duas/DuaDetails';
import { Screen } from '@/components/navigation/Screen';
import { ScreenScrollView } from '@/components/navigation/ScreenScrollView';
import { SourceNote } from '@/components/reader/SourceNote';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ContentError } from '@/components/ui/ContentError';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { radii } from '@/constants/theme';
import { usePack } from '@/hooks/content/usePack';
import type { Dua } from '@/lib/content/types';
import { findDua } from '@/lib/duas/duas';
import { getCounterPath } from '@/lib/routes';

const DuaActions = ({ dua }: { dua: Dua }): ReactElement => {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      {dua.category === 'group' && (
        <Button
          variant="secondary"
          label={t('duas.startRoom')}
          onPress={() => router.navigate(`/rooms/create?duaId=${dua.id}`, { withAnchor: true })}
        />
      )}
      <Button
        icon="finger-print"
        label={t('duas.count')}
        onPress={() => router.push(getCounterPath({ duaId: dua.id }))}
      />
    </ButtonRow>
  );
};

interface Props {
  duaId: string;
}

export const DuaScreen = ({ duaId }: Props): ReactElement => {
  const { t } = useTranslation();
  const { status, pack, retry } = usePack('duas');
  const dua = pack && findDua(pack.items, duaId);

  return (
    <Screen
      title={dua ? t(`duas.categories.${dua.category}`) : t('duas.title')}
      subtitle={dua && t('duas.title')}
      footer={dua && <DuaActions dua={dua} />}
    >
      <ScreenScrollView>
        {status === 'loading' && (
          <Skeleton>
            <SkeletonBlock width="60%" height={28} />
            <SkeletonBlock height={280} borderRadius={radii.card} />
          </Skeleton>
        )}
        {status === 'error' && <ContentError onRetry={retry} />}
        {dua && <DuaDetails dua={dua} />}
        {dua && <SourceNote source={pack.source} />}
        {pack && !dua && (
          <EmptyState icon="book-outline" title={t('duas.missing.title')}>
            <Button
              label={t('duas.missing.action')}
              onPress={() => router.navigate('/read/duas', { withAnchor: true })}
            />
          </EmptyState>
        )}
      </ScreenScrollView>
    </Screen>
  );
};
