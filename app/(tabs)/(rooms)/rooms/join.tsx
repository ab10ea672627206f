import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/navigation/Screen';
import { ScreenScrollView } from '@/components/navigation/ScreenScrollView';
import { JoinRoomForm } from '@/components/rooms/join/JoinRoomForm';
import { parseRoomCode } from '@/lib/rooms/roomCode';

const JoinRoomScreen = (): ReactElement => {
  const { t } = useTranslation();
  const codeParam = String(useLocalSearchParams().code ?? '');
  // A malformed code is shown as it came, so that the form can say what is wrong with it.
  const code = parseRoomCode(codeParam) ?? codeParam;

  return (
    <Screen title={t('rooms.join.title')}>
      <ScreenScrollView hasFields>
        <JoinRoomForm key={code} initialCode={code} />
      </ScreenScrollView>
    </Screen>
  );
};

export default JoinRoomScreen;
