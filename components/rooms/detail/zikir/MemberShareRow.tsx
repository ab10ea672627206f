import { memo, type ReactElement } from 'react';
import { Pressable } from 'react-native';

import { ShareProgress } from '@/components/rooms/detail/zikir/ShareProgress';
import { RowGroupItem } from '@/components/ui/RowGroupItem';
import { useTheme } from '@/contexts/ThemeContext';
import type { ZikirShare } from '@/lib/api/types';

interface Props {
  name: string;
  share: ZikirShare;
  waitingCount?: number;
  /** The first row is the user's. */
  isFirst: boolean;
  isLast: boolean;
  onPress(memberId: string): void;
}

export const MemberShareRow = memo(function MemberShareRow({
  name,
  share,
  waitingCount,
  isFirst,
  isLast,
  onPress,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <RowGroupItem isFirst={isFirst} isLast={isLast}>
      <Pressable
        role="button"
        onPress={() => onPress(share.memberId)}
        style={({ pressed }) => [
          isFirst && { backgroundColor: colors.highlight },
          pressed && { backgroundColor: colors.overlay },
        ]}
      >
        {/* A recycled row must not animate from the previous member's count. */}
        <ShareProgress
          key={share.memberId}
          title={name}
          share={share}
          waitingCount={waitingCount}
        />
      </Pressable>
    </RowGroupItem>
  );
});
