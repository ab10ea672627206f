import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ContentError } from '@/components/ui/ContentError';
import { Overline } from '@/components/ui/Overline';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useContentVersions } from '@/hooks/content/useContentVersions';
import { usePack } from '@/hooks/content/usePack';
import { useLanguage } from '@/hooks/useLanguage';
import type { PackName } from '@/lib/content/types';

interface Props {
  name: PackName;
}

/** A content pack's version, credit, licence and review status. */
export const PackCard = ({ name }: Props): ReactElement => {
  const { t } = useTranslation();
  const language = useLanguage();
  const version = useContentVersions()[name];
  const { status, pack, retry } = usePack(name);

  return (
    <Card style={styles.card}>
      <Overline color="accentText">{t('settings.content.version', { version })}</Overline>
      <Text role="heading" variant="heading">
        {t(`settings.content.packs.${name}`)}
      </Text>
      {status === 'loading' && (
        <Skeleton>
          <SkeletonBlock />
          <SkeletonBlock width="60%" />
        </Skeleton>
      )}
      {status === 'error' && <ContentError onRetry={retry} />}
      {pack && (
        <>
          <Text variant="subhead">{pack.source.credit[language]}</Text>
          <Text variant="footnote" color="textSecondary">
            {pack.source.preparation[language]} {pack.source.licence[language]}
          </Text>
        </>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
