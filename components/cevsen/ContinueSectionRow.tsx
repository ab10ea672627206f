import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Row';
import { useSectionName } from '@/hooks/cevsen/useSectionName';
import type { SectionId } from '@/lib/cevsen/sections';
import { getCevsenPath } from '@/lib/routes';

interface Props {
  sectionId: SectionId;
}

export const ContinueSectionRow = ({ sectionId }: Props): ReactElement => {
  const { t } = useTranslation();
  const getSectionName = useSectionName();
  return (
    <Row
      isStrong
      icon="play"
      title={getSectionName(sectionId)}
      subtitle={t('quran.hub.continue')}
      onPress={() => router.push(getCevsenPath(sectionId))}
    />
  );
};
