import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { NavigationHeader } from '../../components/layout/NavigationHeader';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';

import { type Point, PointList } from './PointList';

const GUIDELINES: Point[] = [
  {
    icon: 'hand-heart-outline',
    title: 'Be kind to every face',
    text: 'No harassment, discrimination or sexual content. Everyone here is 18 or over.',
  },
  {
    icon: 'message-lock-outline',
    title: 'Keep it in the app',
    text: 'Never share or ask for phone numbers, e-mail addresses, links or other personal details.',
  },
  {
    icon: 'video-off-outline',
    title: 'Sessions are private',
    text: "Don't record a call or take pictures of a client.",
  },
  {
    icon: 'image-check-outline',
    title: 'Show your own work',
    text: 'Use pictures of looks you created, with the permission of the people in them.',
  },
  {
    icon: 'clock-check-outline',
    title: 'Show up on time',
    text: 'Missing a session, or cancelling under 12 hours before it, is flagged for review.',
  },
  {
    icon: 'flag-outline',
    title: 'Speak up',
    text: 'If something feels wrong, end the call. You can block a client and report it to Support.',
  },
];

export function GuidelinesScreen(): ReactElement {
  return (
    <Screen hasGlow header={<NavigationHeader />}>
      <ScrollContent>
        <AppText variant="display" role="heading">
          Community guidelines
        </AppText>
        <AppText color="secondary">
          Clients meet you barefaced, in their own homes. Here's how we earn that trust.
        </AppText>
        <PointList points={GUIDELINES} tone="accent" />
        <AppText variant="caption">
          The beauty director may suspend an account that breaks these guidelines.
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
