import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/navigation/Screen';
import { ScreenScrollView } from '@/components/navigation/ScreenScrollView';
import { CreateRoomForm } from '@/components/rooms/create/CreateRoomForm';
import { ContentError } from '@/components/ui/ContentError';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { usePack } from '@/hooks/content/usePack';
import { findDua } from '@/lib/duas/duas';

const CreateRoomScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { duaId } = useLocalSearchParams<{ duaId?: string }>();
  const { status, pack, retry } = usePack('duas');

  return (
    <Screen title={t('rooms.create.title')}>
      <ScreenScrollView hasFields>
        {status === 'loading' && <RowsSkeleton rowCount={3} />}
        {status === 'error' && <ContentError onRetry={retry} />}
        {pack && (
          <CreateRoomForm key={duaId} duas={pack.items} initialDua={findDua(pack.items, duaId)} />
        )}
      </ScreenScrollView>
    </Screen>
  );
};

export default CreateRoomScreen;
