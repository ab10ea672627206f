import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, SectionList, StyleSheet } from 'react-native';

import { useScreenPadding } from '@/components/navigation/Screen';
import { FinishedRoomRow } from '@/components/rooms/list/FinishedRoomRow';
import { RoomCard } from '@/components/rooms/list/RoomCard';
import { RoomListPlaceholder } from '@/components/rooms/list/RoomListPlaceholder';
import { RoomActions } from '@/components/rooms/RoomActions';
import { RowGroupItem } from '@/components/ui/RowGroupItem';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { spacing } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useRoomViews } from '@/hooks/sync/useRoomViews';

export const RoomList = (): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { roomSync } = useServices();
  const padding = useScreenPadding();
  const views = useRoomViews();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const sections = [
    { key: 'open', data: views.filter(({ room }) => room.status === 'open') } as const,
    { key: 'finished', data: views.filter(({ room }) => room.status !== 'open') } as const,
  ].filter(({ data }) => data.length > 0);

  const refreshRooms = (): Promise<void> => {
    setIsRefreshing(true);
    return roomSync.refresh().finally(() => setIsRefreshing(false));
  };

  return (
    <SectionList
      sections={sections}
      keyExtractor={({ room }) => room.id}
      renderSectionHeader={({ section }) => (
        <SectionHeader title={t(`rooms.list.${section.key}`)} />
      )}
      renderItem={({ item, index, section }) =>
        section.key === 'open' ? (
          <RoomCard view={item} />
        ) : (
          <RowGroupItem isFirst={index === 0} isLast={index === section.data.length - 1}>
            <FinishedRoomRow view={item} />
          </RowGroupItem>
        )
      }
      ListHeaderComponent={RoomActions}
      ListHeaderComponentStyle={styles.actions}
      ListEmptyComponent={RoomListPlaceholder}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={[styles.content, padding]}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshRooms}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.surface}
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  actions: { marginBottom: spacing.md },
});
