import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { Row } from '@/components/ui/Row';
import { useFormatters, useLanguage } from '@/hooks/useLanguage';
import type { Reflection } from '@/lib/content/types';
import { parseDateKey } from '@/lib/dates/dateKey';
import type { ReflectionDay } from '@/lib/reflections/reflectionDays';
import { createExcerpt } from '@/lib/text/createExcerpt';

const KIND_ICONS: Record<Reflection['kind'], IconName> = {
  verse: 'book-outline',
  hadith: 'chatbubble-ellipses-outline',
  parable: 'leaf-outline',
};

interface Props {
  day: ReflectionDay;
}

export const EarlierDayRow = ({ day: { date, reflection, isDone } }: Props): ReactElement => {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDate } = useFormatters();
  const details = [
    formatDate(parseDateKey(date), 'dayMonth'),
    t(`reflect.kinds.${reflection.kind}`),
    isDone && t('reflect.act.done'),
  ];

  return (
    <Row
      icon={KIND_ICONS[reflection.kind]}
      leading={isDone ? <IconBadge name="checkmark-circle" color="success" /> : undefined}
      title={details.filter(Boolean).join(' · ')}
      subtitle={reflection.title?.[language] ?? createExcerpt(reflection.text[language])}
      onPress={() => router.push(`/reflect/${date}`)}
    />
  );
};
