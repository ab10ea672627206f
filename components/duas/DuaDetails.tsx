import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MedicalNote } from '@/components/duas/MedicalNote';
import { ArabicText } from '@/components/ui/ArabicText';
import { Card } from '@/components/ui/Card';
import { Overline } from '@/components/ui/Overline';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Separator } from '@/components/ui/Separator';
import { Text } from '@/components/ui/Text';
import { ARABIC_FONT_SIZE, spacing } from '@/constants/theme';
import { useFormatters, useLanguage } from '@/hooks/useLanguage';
import type { Dua } from '@/lib/content/types';
import { needsMedicalNote } from '@/lib/duas/duas';
import { useReaderPreferencesStore } from '@/stores/readerPreferencesStore';

interface Props {
  dua: Dua;
}

export const DuaDetails = ({ dua }: Props): ReactElement => {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatNumber } = useFormatters();
  const textScale = useReaderPreferencesStore((state) => state.textSizePercent / 100);

  return (
    <>
      <Text role="heading" variant="title">
        {dua.title[language]}
      </Text>
      {dua.note && (
        <Text variant="subhead" color="textSecondary">
          {dua.note[language]}
        </Text>
      )}
      {needsMedicalNote(dua) && <MedicalNote />}
      <Card style={styles.card}>
        <ArabicText align="center" size={ARABIC_FONT_SIZE * textScale}>
          {dua.arabic}
        </ArabicText>
        <Separator />
        <Overline color="accentText">{t('duas.transliteration')}</Overline>
        <Text>{dua.transliteration}</Text>
        <Separator />
        <Overline color="accentText">{t('duas.meaning')}</Overline>
        <Text>{dua.meaning[language]}</Text>
      </Card>
      <RowGroup>
        <Row title={t('duas.source')} value={dua.source[language]} />
        <Row title={t('duas.defaultCount')} value={formatNumber(dua.defaultCount)} />
        {dua.groupTarget !== undefined && (
          <Row title={t('duas.groupTarget')} value={formatNumber(dua.groupTarget)} />
        )}
      </RowGroup>
    </>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
