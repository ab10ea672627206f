import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Separator } from '@/components/ui/Separator';

interface Props {
  children: ReactNode;
}

/** A card of rows with separators between them. Long lists use RowGroupItem instead. */
export const RowGroup = ({ children }: Props): ReactElement => (
  <Card style={styles.card}>
    {Children.toArray(children)
      .filter(isValidElement)
      .map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Separator />}
          {row}
        </Fragment>
      ))}
  </Card>
);

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
});
