import type { TextStyle } from 'react-native';

import { ARABIC_FONT_SIZE, typography } from '@/constants/theme';
import { useReaderPreferencesStore } from '@/stores/readerPreferencesStore';

const LINE_HEIGHT_RATIO = 1.5;

interface ReaderTextSizes {
  arabicSize: number;
  bodyStyle: TextStyle;
  subheadStyle: TextStyle;
}

export const useReaderTextSizes = (): ReaderTextSizes => {
  const scale = useReaderPreferencesStore((preferences) => preferences.textSizePercent) / 100;
  const scaleText = ({ fontSize }: { fontSize: number }): TextStyle => ({
    fontSize: Math.round(fontSize * scale),
    lineHeight: Math.round(fontSize * scale * LINE_HEIGHT_RATIO),
  });
  return {
    arabicSize: Math.round(ARABIC_FONT_SIZE * scale),
    bodyStyle: scaleText(typography.body),
    subheadStyle: scaleText(typography.subhead),
  };
};
