import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';

import { useCameraTestStep } from './useCameraTestStep';

/** The first steps of a newly approved artist. It disappears when all are done. */
export function SetupChecklist({ hasOpenHours }: { hasOpenHours: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const cameraTest = useCameraTestStep();
  const notifications = useNotificationPermission();
  const steps = [
    {
      title: 'Set your hours',
      hint: 'Choose when clients can book you',
      isDone: hasOpenHours,
      onPress: () => navigation.navigate('Availability'),
    },
    {
      title: 'Test your camera',
      hint: 'Check your light and framing',
      isDone: cameraTest.isDone,
      onPress() {
        cameraTest.markDone();
        navigation.navigate('CameraTest');
      },
    },
    {
      title: 'Allow notifications',
      hint: 'Hear about requests before they expire',
      isDone: notifications.isGranted,
      onPress: notifications.request,
    },
  ];
  const doneCount = steps.filter(step => step.isDone).length;

  if (doneCount === steps.length || steps.some(step => step.isDone === undefined)) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Get ready to teach">
        <AppText variant="secondary">{`${doneCount} of ${steps.length} done`}</AppText>
      </SectionHeader>
      <Card isList>
        {steps.map(({ title, hint, isDone, onPress }) => (
          <ListRow
            key={title}
            icon={isDone ? 'check-circle' : 'circle-outline'}
            iconColor={isDone ? 'success' : 'caption'}
            title={title}
            subtitle={isDone ? 'Done' : hint}
            onPress={isDone ? undefined : onPress}
          />
        ))}
      </Card>
    </>
  );
}
