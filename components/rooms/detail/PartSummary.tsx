import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import { usePartSummary } from '@/hooks/quran/usePartSummary';

interface Props {
  part: number;
}

/** Printed copies divide the parts differently, so a part is shown with its first and last verse. */
export const PartSummary = ({ part }: Props): ReactElement => (
  <Text variant="footnote" color="textSecondary">
    {/* The space holds the line's height until the index has loaded. */}
    {usePartSummary(part) ?? ' '}
  </Text>
);
