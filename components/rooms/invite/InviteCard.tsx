import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { CodeTiles } from '@/components/rooms/invite/CodeTiles';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { Overline } from '@/components/ui/Overline';
import { Text } from '@/components/ui/Text';
import { palettes, radii, spacing } from '@/constants/theme';
import { useInviteActions } from '@/hooks/rooms/useInviteActions';
import type { Room } from '@/lib/api/types';

const QR_CODE_SIZE = 164;
/** Under this height the QR code would push Share and Copy out of view, so they come first. */
const SHORT_SCREEN_HEIGHT = 720;

interface Props {
  room: Room;
}

export const InviteCard = ({ room }: Props): ReactElement => {
  const { t } = useTranslation();
  const { link, shareInvite, copyCode } = useInviteActions(room);
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;

  const buttons = (
    <ButtonRow>
      <Button label={t('rooms.invite.share')} icon="share-outline" onPress={shareInvite} />
      <Button
        label={t('rooms.invite.copy')}
        icon="copy-outline"
        variant="secondary"
        onPress={copyCode}
      />
    </ButtonRow>
  );

  return (
    <Card style={styles.card}>
      <Overline aria-hidden color="accentText" style={styles.label}>
        {t('rooms.invite.code')}
      </Overline>
      <CodeTiles code={room.code} />
      {isShortScreen && buttons}
      <View accessible role="img" aria-label={t('rooms.invite.qrCode')} style={styles.qrCode}>
        <QRCode
          value={link}
          size={QR_CODE_SIZE}
          color={palettes.light.text}
          backgroundColor={palettes.light.surface}
        />
      </View>
      <Text variant="subhead" color="textSecondary" align="center">
        {t('rooms.invite.hint')}
      </Text>
      {!isShortScreen && buttons}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingVertical: spacing.xl },
  label: { textAlign: 'center' },
  // Dark on white with a margin in both themes: many scanners cannot read an inverted code.
  qrCode: {
    alignSelf: 'center',
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: palettes.light.surface,
  },
});
