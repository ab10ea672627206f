import { useState, type ReactElement } from 'react';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';

interface Props<Value> {
  icon: IconName;
  title: string;
  options: readonly Value[];
  value: Value;
  getLabel(option: Value): string;
  onChange(value: Value): void;
}

/** A row that shows a setting's value and opens a sheet of its options. */
export const ChoiceSettingRow = <Value extends string | null>({
  icon,
  title,
  options,
  value,
  getLabel,
  onChange,
}: Props<Value>): ReactElement => {
  const [isOpen, setIsOpen] = useState(false);

  const selectOption = (option: Value): void => {
    setIsOpen(false);
    onChange(option);
  };

  return (
    <>
      <Row icon={icon} title={title} subtitle={getLabel(value)} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <RowGroup>
          {options.map((option) => (
            <ChoiceRow
              key={String(option)}
              title={getLabel(option)}
              isSelected={option === value}
              onPress={() => selectOption(option)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
};
