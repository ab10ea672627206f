import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BeadRing, createBeads } from '@/components/brand/BeadRing';
import { ProgressRing } from '@/components/brand/ProgressRing';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useLanguage';
import { getRounds, type CounterProgress } from '@/lib/counter/rounds';

/** Fewer beads do not form a circle, and more are too small to tell apart. */
const BEAD_COUNT = { min: 7, max: 50 };

/** Fractions of the ring's size: the numeral's height, and its height times its length. */
const MAX_FONT_RATIO = 0.3;
const MAX_TEXT_RATIO = 1.05;

interface Props {
  size: number;
  progress: CounterProgress;
}

export const CounterRing = ({ size, progress }: Props): ReactElement => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { target } = progress;
  const { countInRound } = getRounds(progress);
  const countText = formatNumber(progress.count);
  const fontSize = Math.round(size * Math.min(MAX_FONT_RATIO, MAX_TEXT_RATIO / countText.length));

  const numerals = (
    <>
      <Text variant="display" style={{ fontSize, lineHeight: fontSize * 1.15 }}>
        {countText}
      </Text>
      <Text variant="subhead" color="textSecondary" maxFontSizeMultiplier={1.2}>
        {t('counter.ofTarget', { target })}
      </Text>
    </>
  );

  return target >= BEAD_COUNT.min && target <= BEAD_COUNT.max ? (
    <BeadRing size={size} beads={createBeads(target, countInRound)}>
      {numerals}
    </BeadRing>
  ) : (
    <ProgressRing size={size} fraction={target === 0 ? 1 : countInRound / target}>
      {numerals}
    </ProgressRing>
  );
};
