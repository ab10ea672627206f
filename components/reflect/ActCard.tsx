import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActText } from '@/components/reflect/ActText';
import { DoneLabel } from '@/components/reflect/DoneLabel';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { Overline } from '@/components/ui/Overline';
import { spacing } from '@/constants/theme';
import { getActPath } from '@/lib/reflections/actPath';
import type { ReflectionDay } from '@/lib/reflections/reflectionDays';
import { setActDone } from '@/stores/reflectionStore';

interface Props {
  day: ReflectionDay;
}

/** The counter completes a zikir. Only the user can tell that a passage has been read. */
export const ActCard = ({ day }: Props): ReactElement => {
  const { t } = useTranslation();
  const { date, isDone, reflection } = day;

  return (
    <Card isHighlighted style={styles.card}>
      <View style={styles.header}>
        <Overline role="heading" color="accentText">
          {t('reflect.act.title')}
        </Overline>
        {isDone && <DoneLabel />}
      </View>
      <ActText act={reflection.act} />
      <ButtonRow>
        <Button
          isCompact
          variant={isDone ? 'secondary' : 'primary'}
          label={t(isDone ? 'reflect.act.openAgain' : 'reflect.act.start')}
          onPress={() => router.push(getActPath(day))}
        />
        {reflection.act.type === 'read' && (
          <Button
            isCompact
            variant={isDone ? 'plain' : 'secondary'}
            label={t(isDone ? 'reflect.act.markNotDone' : 'reflect.act.markDone')}
            onPress={() => setActDone(date, !isDone)}
          />
        )}
      </ButtonRow>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: -spacing.xs,
  },
});
