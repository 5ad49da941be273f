import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ChatThread } from '../../components/chat/ChatThread';
import { ThreadKeyboardView } from '../../components/chat/ThreadKeyboardView';
import { Icon } from '../../components/Icon';
import { NavigationHeader } from '../../components/layout/NavigationHeader';
import { Screen } from '../../components/layout/Screen';
import { QueryContent } from '../../components/states/QueryContent';
import { GUTTER } from '../../config/layout';
import { useBooking } from '../../hooks/queries/bookings';
import type { ScreenProps } from '../../types/routes';

import { ChatMenu } from './ChatMenu';
import { ChatTitle } from './ChatTitle';

export function ChatScreen({ route }: ScreenProps<'Chat'>): ReactElement {
  const query = useBooking(route.params.bookingId);
  const isFocused = useIsFocused();
  const header = query.data ? (
    <NavigationHeader action={<ChatMenu booking={query.data} />}>
      <ChatTitle booking={query.data} />
    </NavigationHeader>
  ) : (
    <NavigationHeader title="Chat" />
  );

  return (
    <Screen header={header}>
      <QueryContent query={query}>
        {booking => (
          <ThreadKeyboardView>
            <SafetyNote />
            <ChatThread booking={booking} isVisible={isFocused} />
          </ThreadKeyboardView>
        )}
      </QueryContent>
    </Screen>
  );
}

/** Hidden while the keyboard is open, which leaves a small phone room for the messages. */
function SafetyNote(): ReactElement | null {
  if (useKeyboardState(state => state.isVisible)) {
    return null;
  }
  return (
    <Card style={styles.safetyNote}>
      <Icon name="shield-check-outline" color="success" />
      <AppText variant="caption" style={styles.safetyText}>
        Keep it in Blush Hour: phone numbers, e-mails and links aren't delivered.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  safetyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: GUTTER,
    marginVertical: 4,
    paddingHorizontal: 12,
    paddingVertical: 10,
  },
  safetyText: { flex: 1 },
});
