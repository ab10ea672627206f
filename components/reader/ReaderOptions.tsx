import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { RowGroup } from '@/components/ui/RowGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useLanguage';
import { TEXT_SIZE_PERCENT, useReaderPreferencesStore } from '@/stores/readerPreferencesStore';
import type { Book } from '@/stores/readingStore';

const QURAN_LAYOUTS = ['verses', 'pages'] as const;

interface Props {
  book: Book;
}

/** The header's "Aa" button and the sheet that it opens. */
export const ReaderOptions = ({ book }: Props): ReactElement => {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const { textSizePercent, showsTranslation, quranLayout } = useReaderPreferencesStore();
  const isQuran = book === 'quran';

  return (
    <>
      <IconButton icon="text" label={t('quran.reader.options')} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('quran.reader.options')}>
        {isQuran && (
          <SegmentedControl
            options={QURAN_LAYOUTS.map((value) => ({
              value,
              label: t(`quran.reader.layouts.${value}`),
            }))}
            value={quranLayout}
            onChange={(layout) => useReaderPreferencesStore.setState({ quranLayout: layout })}
          />
        )}
        <RowGroup>
          <View style={styles.textSize}>
            <Text>{t('quran.reader.textSize')}</Text>
            <Stepper
              {...TEXT_SIZE_PERCENT}
              label={t('quran.reader.textSize')}
              value={textSizePercent}
              valueText={formatPercent(textSizePercent)}
              onChange={(percent) =>
                useReaderPreferencesStore.setState({ textSizePercent: percent })
              }
            />
          </View>
          {(!isQuran || quranLayout === 'verses') && (
            <SwitchRow
              title={t(isQuran ? 'quran.reader.translation' : 'cevsen.meaning')}
              isOn={showsTranslation}
              onChange={(isOn) => useReaderPreferencesStore.setState({ showsTranslation: isOn })}
            />
          )}
        </RowGroup>
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  // Wraps, so that the stepper moves under its label at large text sizes.
  textSize: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
