import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionGradient } from '../../components/ActionGradient';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { NavigationHeader } from '../../components/layout/NavigationHeader';
import { Column, Row } from '../../components/Stack';
import { colors } from '../../config/colors';
import { radii } from '../../config/layout';

// Profile, application, review.
const STEP_NUMBERS = [1, 2, 3];

/** An applicant has no tabs, so the header leads to support, sign-out and account deletion. */
export function OnboardingHeader({ title }: { title?: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <NavigationHeader
      title={title}
      action={
        <IconButton
          icon="account-circle-outline"
          label="Account"
          onPress={() => navigation.navigate('Account')}
        />
      }
    />
  );
}

interface StepIntroductionProps {
  stepNumber: number;
  title: string;
  subtitle: string;
}

export function StepIntroduction(props: StepIntroductionProps): ReactElement {
  const { stepNumber, title, subtitle } = props;
  return (
    <Column>
      <Row
        accessible
        role="img"
        aria-label={`Step ${stepNumber} of ${STEP_NUMBERS.length}`}
        gap={6}
        style={styles.steps}
      >
        {STEP_NUMBERS.map(number => (
          <View key={number} style={styles.step}>
            {number <= stepNumber && <ActionGradient />}
          </View>
        ))}
      </Row>
      <AppText variant="display" role="heading">
        {title}
      </AppText>
      <AppText variant="secondary">{subtitle}</AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  steps: { marginBottom: 16 },
  step: {
    flex: 1,
    height: 4,
    borderRadius: radii.capsule,
    overflow: 'hidden',
    backgroundColor: colors.raised,
  },
});
