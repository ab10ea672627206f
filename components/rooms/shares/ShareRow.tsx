import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { spacing } from '@/constants/theme';
import { useDuaDateLabel } from '@/hooks/rooms/useDuaDateLabel';
import type { Room } from '@/lib/api/types';
import { getRoomPath } from '@/lib/routes';

export const SHARE_RING_SIZE = 46;

interface Props {
  room: Room;
  title: string;
  /** Follows the room's title. */
  detail?: string;
  ring: ReactNode;
  /** The reader or counter that the row opens. */
  path: string;
}

export const ShareRow = ({ room, title, detail, ring, path }: Props): ReactElement => {
  const { t } = useTranslation();
  const duaDateLabel = useDuaDateLabel(room);
  const roomLine = detail ? `${room.title} · ${detail}` : room.title;

  return (
    <View style={styles.line}>
      <View style={styles.share}>
        <Row
          isStrong
          title={title}
          subtitle={duaDateLabel ? `${roomLine}\n${duaDateLabel}` : roomLine}
          leading={<View aria-hidden>{ring}</View>}
          trailing={null}
          onPress={() => router.push(path)}
        />
      </View>
      <IconButton
        isPlain
        icon="people-outline"
        color="tint"
        label={t('rooms.shares.openRoom', { title: room.title })}
        onPress={() => router.push(getRoomPath(room.id))}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  // The button's own padding stands in for the row's.
  share: { flex: 1, marginRight: -spacing.md },
});
