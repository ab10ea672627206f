import type { ComponentProps, ReactElement } from 'react';
import { Switch } from 'react-native';

import { Row } from '@/components/ui/Row';
import { palettes } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface Props extends Pick<ComponentProps<typeof Row>, 'title' | 'subtitle' | 'icon'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export const SwitchRow = ({ isOn, onChange, ...rowProps }: Props): ReactElement => {
  const { colors } = useTheme();
  return (
    <Row
      {...rowProps}
      trailing={
        <Switch
          accessibilityLabel={rowProps.title}
          value={isOn}
          onValueChange={onChange}
          trackColor={{ false: colors.track, true: colors.accent }}
          thumbColor={palettes.light.surface}
          hitSlop={12}
        />
      }
    />
  );
};
