import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SourceNote } from '@/components/reader/SourceNote';
import { ArabicText } from '@/components/ui/ArabicText';
import { Card } from '@/components/ui/Card';
import { ContentError } from '@/components/ui/ContentError';
import { Overline } from '@/components/ui/Overline';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { usePack } from '@/hooks/content/usePack';
import { useLanguage } from '@/hooks/useLanguage';
import type { RoomType } from '@/lib/api/types';

const CLOSING_DUA_IDS = { hatim: 'hatim-duasi', zikir: 'subhane-rabbike' };

interface Props {
  roomType: RoomType;
}

export const ClosingDua = ({ roomType }: Props): ReactElement => {
  const { t } = useTranslation();
  const language = useLanguage();
  const { status, pack, retry } = usePack(roomType === 'cevsen' ? 'cevsen' : 'duas');

  if (status === 'error') return <ContentError onRetry={retry} />;
  if (!pack)
    return (
      <Skeleton>
        <SkeletonBlock height={240} borderRadius={radii.card} />
      </Skeleton>
    );

  const duas =
    pack.name === 'duas' && roomType !== 'cevsen'
      ? pack.items.filter(({ id }) => id === CLOSING_DUA_IDS[roomType])
      : [];
  const lines = pack.name === 'cevsen' ? pack.closing : duas;

  return (
    <Card style={styles.card}>
      <Overline role="heading" color="accentText" style={styles.title}>
        {duas[0]?.title[language] ?? t('room.completion.cevsenClosing')}
      </Overline>
      {lines.map((line, lineIndex) => (
        <View key={lineIndex} style={styles.line}>
          <ArabicText align="center" size={23}>
            {line.arabic}
          </ArabicText>
          <Text variant="subhead" color="accentText" align="center">
            {line.transliteration}
          </Text>
          <Text variant="subhead" align="center">
            {line.meaning[language]}
          </Text>
        </View>
      ))}
      <SourceNote source={pack.source} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  title: { alignSelf: 'center' },
  line: { gap: spacing.md },
});
