import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { colors, type Tone, tones } from '../../config/colors';
import { radii } from '../../config/layout';
import type { ArtistApplication } from '../../generated';
import { useTimeZone } from '../../hooks/queries/me';
import { formatDate, formatDateTime } from '../../utils/zonedTime';

interface Step {
  title: string;
  detail: string;
  icon: IconName;
  tone: Tone;
}

const FINISHED = { icon: 'check', tone: 'success' } as const;

function buildSteps(application: ArtistApplication, timeZone: string): Step[] {
  const { status, submittedAt, decidedAt } = application;
  const openedAt = application.openedAt ?? decidedAt;
  const submission: Step = {
    title: 'Application sent',
    detail: formatDateTime(submittedAt, timeZone),
    ...FINISHED,
  };
  const review: Step = {
    title: 'Review',
    detail: openedAt
      ? `Opened by the beauty director on ${formatDate(openedAt, timeZone, 'd MMM')}`
      : 'Waiting for the beauty director',
    icon: 'eye-outline',
    tone: openedAt ? 'warning' : 'neutral',
  };
  const decision: Step = {
    title: 'Decision',
    detail: decidedAt ? formatDateTime(decidedAt, timeZone) : 'Then you can open your calendar',
    icon: 'star-four-points-outline',
    tone: 'neutral',
  };
  if (!decidedAt) {
    return [submission, review, decision];
  }
  const outcome = status === 'approved' ? FINISHED : ({ icon: 'close', tone: 'error' } as const);
  return [submission, { ...review, ...FINISHED }, { ...decision, ...outcome }];
}

export function ApplicationTimeline({
  application,
}: {
  application: ArtistApplication;
}): ReactElement {
  const steps = buildSteps(application, useTimeZone());
  return (
    <Card style={styles.card}>
      {steps.map(({ title, detail, icon, tone }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <Row key={title} accessible gap={12} style={styles.step}>
            <Column gap={4} style={styles.marker}>
              <View style={[styles.circle, { backgroundColor: tones[tone].background }]}>
                <Icon name={icon} size={18} color={tones[tone].foreground} />
              </View>
              {!isLast && <View style={styles.line} />}
            </Column>
            <Column isFlexible style={!isLast && styles.spacedText}>
              <AppText variant="bodyStrong">{title}</AppText>
              <AppText variant="secondary">{detail}</AppText>
            </Column>
          </Row>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, padding: 20 },
  step: { alignItems: 'stretch' },
  marker: { alignItems: 'center' },
  circle: { padding: 6, borderRadius: radii.capsule },
  line: { flex: 1, width: 2, backgroundColor: colors.strongBorder },
  spacedText: { paddingBottom: 18 },
});
