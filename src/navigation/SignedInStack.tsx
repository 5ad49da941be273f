import type { ReactElement } from 'react';

import { useMe } from '../hooks/queries/me';
import { AccountScreen } from '../screens/account/AccountScreen';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { GuidelinesScreen } from '../screens/account/GuidelinesScreen';
import { SuspendedScreen } from '../screens/account/SuspendedScreen';
import { AvailabilityScreen } from '../screens/availability/AvailabilityScreen';
import { BookingDetailScreen } from '../screens/bookings/BookingDetailScreen';
import { CallScreen } from '../screens/call/CallScreen';
import { CameraTestScreen } from '../screens/call/CameraTestScreen';
import { ChatScreen } from '../screens/chat/ChatScreen';
import { ClientDetailScreen } from '../screens/clients/ClientDetailScreen';
import { ClientProfileEditorScreen } from '../screens/clients/ClientProfileEditorScreen';
import { PostSessionScreen } from '../screens/clients/PostSessionScreen';
import { ReviewScreen } from '../screens/director/ReviewScreen';
import { EarningsScreen } from '../screens/earnings/EarningsScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { ApplicationScreen } from '../screens/onboarding/ApplicationScreen';
import { ApplicationStatusScreen } from '../screens/onboarding/ApplicationStatusScreen';
import { ProfileSetupScreen } from '../screens/onboarding/ProfileSetupScreen';
import { EditPortfolioScreen } from '../screens/profile/EditPortfolioScreen';
import { EditProfileScreen } from '../screens/profile/EditProfileScreen';
import { DirectorTicketScreen } from '../screens/support/DirectorTicketScreen';
import { NewTicketScreen } from '../screens/support/NewTicketScreen';
import { SupportScreen } from '../screens/support/SupportScreen';
import { TicketScreen } from '../screens/support/TicketScreen';

import { ArtistTabs } from './ArtistTabs';
import { DirectorTabs } from './DirectorTabs';
import { resolveEntryRoute } from './resolveEntryRoute';
import { Stack, STACK_OPTIONS } from './stack';

/** Registers only the screens that the user's role and status may open. */
export function SignedInStack(): ReactElement {
  const me = useMe();
  const isArtist = me.role === 'artist';
  const canApply = me.status === 'draft' || me.status === 'rejected';
  const hasApplied = me.status === 'applicant' || me.status === 'rejected';

  return (
    <Stack.Navigator initialRouteName={resolveEntryRoute(me)} screenOptions={STACK_OPTIONS}>
      {canApply && (
        <Stack.Group>
          <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
          <Stack.Screen name="Application" component={ApplicationScreen} />
        </Stack.Group>
      )}
      {hasApplied && <Stack.Screen name="ApplicationStatus" component={ApplicationStatusScreen} />}
      {me.status === 'suspended' && <Stack.Screen name="Suspended" component={SuspendedScreen} />}
      {isArtist && me.status === 'approved' && (
        <Stack.Group>
          <Stack.Screen name="ArtistTabs" component={ArtistTabs} />
          <Stack.Screen name="BookingDetail" component={BookingDetailScreen} />
          <Stack.Screen name="Call" component={CallScreen} options={{ gestureEnabled: false }} />
          <Stack.Screen name="CameraTest" component={CameraTestScreen} />
          <Stack.Screen name="PostSession" component={PostSessionScreen} />
          <Stack.Screen name="Chat" component={ChatScreen} />
          <Stack.Screen name="ClientDetail" component={ClientDetailScreen} />
          <Stack.Screen name="ClientProfileEditor" component={ClientProfileEditorScreen} />
          <Stack.Screen name="Availability" component={AvailabilityScreen} />
          <Stack.Screen name="Earnings" component={EarningsScreen} />
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          <Stack.Screen name="EditPortfolio" component={EditPortfolioScreen} />
        </Stack.Group>
      )}
      {isArtist ? (
        <Stack.Group>
          <Stack.Screen name="Notifications" component={NotificationsScreen} />
          <Stack.Screen name="Account" component={AccountScreen} />
          <Stack.Screen name="Support" component={SupportScreen} />
          <Stack.Screen name="NewTicket" component={NewTicketScreen} />
          <Stack.Screen name="Ticket" component={TicketScreen} />
        </Stack.Group>
      ) : (
        <Stack.Group>
          <Stack.Screen name="DirectorTabs" component={DirectorTabs} />
          <Stack.Screen name="Review" component={ReviewScreen} />
          <Stack.Screen name="DirectorTicket" component={DirectorTicketScreen} />
        </Stack.Group>
      )}
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="Guidelines" component={GuidelinesScreen} />
    </Stack.Navigator>
  );
}
