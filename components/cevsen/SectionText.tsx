import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CevsenLineBlock } from '@/components/cevsen/CevsenLineBlock';
import { ScreenScrollView } from '@/components/navigation/ScreenScrollView';
import { SourceNote } from '@/components/reader/SourceNote';
import { Card } from '@/components/ui/Card';
import { Separator } from '@/components/ui/Separator';
import { getSectionText, type SectionId } from '@/lib/cevsen/sections';
import type { CevsenPack } from '@/lib/content/types';

interface Props {
  pack: CevsenPack;
  sectionId: SectionId;
}

export const SectionText = ({ pack, sectionId }: Props): ReactElement => {
  const { lines, refrain } = getSectionText(pack, sectionId);
  return (
    <ScreenScrollView>
      <Card style={styles.card}>
        {lines.map((line, index) => (
          <Fragment key={index}>
            {index > 0 && <Separator />}
            <CevsenLineBlock line={line} />
          </Fragment>
        ))}
      </Card>
      {refrain && (
        <Card isHighlighted style={styles.card}>
          <CevsenLineBlock line={refrain} />
        </Card>
      )}
      <SourceNote source={pack.source} />
    </ScreenScrollView>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
