import type { ReactElement } from 'react';
import type { TextProps } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/theme';
import { useFormatters } from '@/hooks/useLanguage';

interface Props extends TextProps {
  children: string;
  color?: ColorName;
}

/** A small upper-case label. `textTransform` would use the device's locale and turn i into I. */
export const Overline = ({
  children,
  color = 'textSecondary',
  ...textProps
}: Props): ReactElement => {
  const { toUpperCase } = useFormatters();
  return (
    <Text variant="overline" color={color} {...textProps}>
      {toUpperCase(children)}
    </Text>
  );
};
