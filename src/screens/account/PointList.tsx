import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import type { Tone } from '../../config/colors';

export interface Point {
  icon: IconName;
  title: string;
  text: string;
}

export function PointList({ points, tone }: { points: Point[]; tone: Tone }): ReactElement {
  return (
    <Card isList style={styles.card}>
      {points.map(({ icon, title, text }) => (
        <ListRow
          key={title}
          leading={<IconCircle icon={icon} tone={tone} />}
          title={title}
          subtitle={text}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 6 },
});
