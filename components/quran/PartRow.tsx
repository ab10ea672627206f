import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NumberStar } from '@/components/reader/NumberStar';
import { Row } from '@/components/ui/Row';
import { usePartSummary } from '@/hooks/quran/usePartSummary';
import { getPartPath } from '@/lib/routes';

interface Props {
  part: number;
}

export const PartRow = ({ part }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <Row
      isStrong
      title={t('quran.part', { part })}
      subtitle={usePartSummary(part, '\n')}
      leading={<NumberStar number={part} />}
      onPress={() => router.push(getPartPath(part))}
    />
  );
};
