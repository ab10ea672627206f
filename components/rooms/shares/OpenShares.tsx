import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RoomActions } from '@/components/rooms/RoomActions';
import { RoomsLoadError } from '@/components/rooms/RoomsLoadError';
import { DuaReminderPrompt } from '@/components/rooms/shares/DuaReminderPrompt';
import { TaskShareRow } from '@/components/rooms/shares/TaskShareRow';
import { ZikirShareRow } from '@/components/rooms/shares/ZikirShareRow';
import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useRoomViews } from '@/hooks/sync/useRoomViews';
import { useSyncState } from '@/hooks/sync/useSyncState';
import { useOpenTab } from '@/hooks/useOpenTab';
import { hasOpenShare, type RoomView } from '@/lib/sync/roomView';

const renderShareRow = (view: RoomView): ReactElement | null => {
  const { room, myShare } = view;
  if (room.type !== 'zikir') return <TaskShareRow key={room.id} view={view} type={room.type} />;
  return myShare && <ZikirShareRow key={room.id} room={room} share={myShare} />;
};

/** Home's "My open shares" section: one row for each room in which the user has something left. */
export const OpenShares = (): ReactElement => {
  const { t } = useTranslation();
  const loadStatus = useSyncState((state) => state.loadStatus);
  const views = useRoomViews();
  const shareRows = views.filter(hasOpenShare).map(renderShareRow);
  const openRoomList = useOpenTab('rooms');
  const allRoomsAction = { label: t('rooms.shares.allRooms'), onPress: openRoomList };

  const renderContent = (): ReactElement => {
    if (loadStatus === 'loading') return <RowsSkeleton rowCount={2} />;
    if (loadStatus === 'failed') return <RoomsLoadError />;
    if (shareRows.length > 0) return <RowGroup>{shareRows}</RowGroup>;
    if (views.some(({ room }) => room.status === 'open')) {
      return (
        <RowGroup>
          <Row
            icon="checkmark-done-outline"
            title={t('rooms.shares.noShares')}
            subtitle={t('rooms.shares.noSharesHint')}
            onPress={openRoomList}
          />
        </RowGroup>
      );
    }
    return (
      <Card style={styles.card}>
        <View style={styles.line}>
          <IconBadge name="people-outline" />
          <Text variant="subhead" style={styles.message}>
            {t('rooms.shares.noRooms')}
          </Text>
        </View>
        <RoomActions />
      </Card>
    );
  };

  return (
    <Section title={t('rooms.shares.title')} action={views.length > 0 ? allRoomsAction : undefined}>
      {renderContent()}
      <DuaReminderPrompt />
    </Section>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  message: { flex: 1 },
});
