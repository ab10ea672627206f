import type { ComponentProps, ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';

interface Props extends ComponentProps<typeof Row> {
  isSelected: boolean;
  onPress(): void;
}

/** One of several mutually exclusive options. */
export const ChoiceRow = ({ isSelected, ...rowProps }: Props): ReactElement => (
  <Row
    role="radio"
    aria-checked={isSelected}
    trailing={
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'primary' : 'textSecondary'}
      />
    }
    {...rowProps}
  />
);
