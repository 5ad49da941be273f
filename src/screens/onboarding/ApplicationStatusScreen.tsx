import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Column } from '../../components/Stack';
import { QueryFallback } from '../../components/states/QueryFallback';
import { CardSkeleton } from '../../components/states/Skeleton';
import { Tag } from '../../components/Tag';
import type { Tone } from '../../config/colors';
import type { ApplicationStatus, ArtistApplication } from '../../generated';
import { useLatestApplication } from '../../hooks/queries/application';
import { useMe } from '../../hooks/queries/me';
import type { ScreenProps } from '../../types/routes';

import { ApplicationTimeline } from './ApplicationTimeline';
import { OnboardingHeader } from './OnboardingHeader';
import { PortfolioFan } from './PortfolioFan';

const WAITING_MESSAGE = "We'll tell you here and by e-mail as soon as there's a decision.";
const STATUS_TEXTS: Record<
  ApplicationStatus,
  { label: string; tone: Tone; title: string; message: string }
> = {
  submitted: {
    label: 'Submitted',
    tone: 'accent',
    // The no-break space keeps the last word from wrapping alone.
    title: 'Your application is\u00a0in',
    message: WAITING_MESSAGE,
  },
  in_review: {
    label: 'In review',
    tone: 'warning',
    title: 'Your work is in review',
    message: WAITING_MESSAGE,
  },
  approved: {
    label: 'Approved',
    tone: 'success',
    title: "You're a Blush Hour pro",
    message: 'Clients can find you now. Next, set your hours.',
  },
  rejected: {
    label: 'Rejected',
    tone: 'error',
    title: 'Not this time',
    message: 'Your answers are saved. Make your changes and apply again.',
  },
};

export function ApplicationStatusScreen({
  navigation,
}: ScreenProps<'ApplicationStatus'>): ReactElement {
  const query = useLatestApplication();
  const application = query.data;
  const canResubmit = useMe().status === 'rejected' && application !== undefined;

  return (
    <Screen hasGlow header={<OnboardingHeader />}>
      <ScrollContent
        onRefresh={query.refetch}
        footer={
          <>
            {canResubmit && (
              <Button
                label="Revise and resubmit"
                onPress={() => navigation.navigate('Application')}
              />
            )}
            <Button
              label="Contact support"
              variant="secondary"
              onPress={() => navigation.navigate('Support')}
            />
          </>
        }
      >
        {application ? (
          <ApplicationSummary application={application} />
        ) : (
          <QueryFallback query={query} skeleton={<CardSkeleton cardCount={2} bodyHeight={140} />} />
        )}
      </ScrollContent>
    </Screen>
  );
}

function ApplicationSummary({ application }: { application: ArtistApplication }): ReactElement {
  const { label, tone, title, message } = STATUS_TEXTS[application.status];
  return (
    <>
      <PortfolioFan />
      <Column gap={6} aria-live="polite" style={styles.headline}>
        <Tag label={label} tone={tone} />
        <AppText variant="display" role="heading" isCentered>
          {title}
        </AppText>
        <AppText variant="secondary" isCentered style={styles.message}>
          {message}
        </AppText>
      </Column>
      {application.rejectReason ? (
        <Card style={styles.reason}>
          <AppText variant="status" color="caption">
            From the beauty director
          </AppText>
          <AppText selectable>{application.rejectReason}</AppText>
        </Card>
      ) : null}
      <ApplicationTimeline application={application} />
    </>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center', marginBottom: 12, paddingHorizontal: 8 },
  message: { maxWidth: 280 },
  reason: { gap: 4 },
});
