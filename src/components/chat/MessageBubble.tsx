import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { colors, tones } from '../../config/colors';
import { splitTextAtSpans } from '../../utils/textSpans';
import { ActionGradient } from '../ActionGradient';
import { AppText } from '../AppText';

import type { ThreadMessage } from './threadMessage';

const RADIUS = 20;
const TAIL_RADIUS = 6;

interface MessageBubbleProps {
  message: ThreadMessage;
  /** The other party's name, for screen readers. */
  senderName: string;
}

export function MessageBubble({ message, senderName }: MessageBubbleProps): ReactElement {
  const { body, isOwn, blockedSpans = [], unsent } = message;
  const isUndelivered = blockedSpans.length > 0 || Boolean(unsent?.error);
  const hasGradient = isOwn && !isUndelivered;

  return (
    <View
      accessible
      role="article"
      aria-label={`${isOwn ? 'You' : senderName}: ${body}`}
      style={[
        styles.bubble,
        isOwn ? styles.own : styles.incoming,
        isUndelivered && styles.undelivered,
        unsent && !unsent.error && styles.sending,
      ]}
    >
      {hasGradient && <ActionGradient />}
      <AppText selectable color={hasGradient ? 'onAccent' : 'text'}>
        {splitTextAtSpans(body, blockedSpans).map(({ text, isInSpan }, index) =>
          isInSpan ? (
            <Text key={index} style={styles.highlight}>
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
  own: { borderBottomRightRadius: TAIL_RADIUS },
  incoming: { borderBottomLeftRadius: TAIL_RADIUS, backgroundColor: colors.raised },
  undelivered: { borderWidth: 1, borderColor: colors.error },
  sending: { opacity: 0.85 },
  highlight: { color: colors.error, backgroundColor: tones.error.background },
});
