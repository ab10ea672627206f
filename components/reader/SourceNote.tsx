import type { ReactElement } from 'react';

import { Footnote } from '@/components/reader/Footnote';
import { useLanguage } from '@/hooks/useLanguage';
import type { PackSource } from '@/lib/content/types';

interface Props {
  source: PackSource;
}

/** Says how a text was prepared and whether it was reviewed. */
export const SourceNote = ({ source }: Props): ReactElement => (
  <Footnote text={source.preparation[useLanguage()]} />
);
