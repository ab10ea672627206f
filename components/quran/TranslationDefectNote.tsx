import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Footnote } from '@/components/reader/Footnote';
import type { TranslationDefect } from '@/lib/content/types';

interface Props {
  defect: TranslationDefect;
}

export const TranslationDefectNote = ({ defect: { type, from, to } }: Props): ReactElement => {
  const { t } = useTranslation();
  return <Footnote text={t(`quran.translationDefects.${type}`, { from, to })} />;
};
