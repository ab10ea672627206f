import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RoomSheetProps } from '@/components/rooms/detail/sheets/sheetProps';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/contexts/ServicesContext';
import { showToast } from '@/hooks/showToast';
import { useLanguage } from '@/hooks/useLanguage';
import { listMenuActions, type MenuAction } from '@/lib/roomStatus/menuActions';
import { buildStatusText } from '@/lib/roomStatus/statusText';

const ACTION_ICONS: Record<MenuAction, IconName> = {
  split: 'grid-outline',
  addPerson: 'person-add-outline',
  edit: 'create-outline',
  leave: 'exit-outline',
  close: 'lock-closed-outline',
  delete: 'trash-outline',
};

export const MenuSheet = ({ view, isOpen, sheets }: RoomSheetProps): ReactElement => {
  const { t } = useTranslation();
  const { sharing, serverUrl } = useServices();
  const language = useLanguage();
  const { title, note } = view.room;

  const shareStatus = (): void => {
    sheets.closeSheet();
    sharing
      .shareText(buildStatusText(view, language, serverUrl))
      .catch(() => showToast(t('room.menu.shareFailed'), 'error'));
  };

  return (
    <Sheet isOpen={isOpen} title={title} onClose={sheets.closeSheet}>
      {note !== null && <Text color="textSecondary">{note}</Text>}
      <RowGroup>
        <Row
          icon="chatbubble-ellipses-outline"
          title={t('room.status.action')}
          trailing={null}
          onPress={shareStatus}
        />
        {listMenuActions(view).map((action) => (
          <Row
            key={action}
            icon={ACTION_ICONS[action]}
            title={t(`room.${action}.action`)}
            isDestructive={action === 'leave' || action === 'delete'}
            trailing={null}
            onPress={() => sheets.openSheet(action)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
};
