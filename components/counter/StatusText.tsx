import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';

interface Props {
  isEmphasized?: boolean;
  children: string;
}

/** A line under the counter's ring. It grows little, because the counter does not scroll. */
export const StatusText = ({ isEmphasized = false, children }: Props): ReactElement => (
  <Text
    variant={isEmphasized ? 'footnoteStrong' : 'footnote'}
    color={isEmphasized ? 'accentText' : 'textSecondary'}
    align="center"
    maxFontSizeMultiplier={1.3}
  >
    {children}
  </Text>
);
