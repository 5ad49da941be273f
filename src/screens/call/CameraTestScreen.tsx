import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { NavigationHeader } from '../../components/layout/NavigationHeader';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ListRow } from '../../components/ListRow';
import type { ScreenProps } from '../../types/routes';

import { CameraPreview } from './CameraPreview';
import { useCall } from './useCall';

const TIPS = [
  { icon: 'white-balance-sunny', title: 'Face a window', subtitle: 'Daylight shows true colors.' },
  {
    icon: 'cellphone',
    title: 'Stand your phone at eye level',
    subtitle: 'Both hands stay free for brushes.',
  },
] as const;

export function CameraTestScreen({ navigation }: ScreenProps<'CameraTest'>): ReactElement {
  const callProps = useCall('artist');
  return (
    <Screen header={<NavigationHeader title="Camera test" />}>
      <ScrollContent
        footer={<Button label="Done" variant="secondary" onPress={navigation.goBack} />}
      >
        <CameraPreview {...callProps} />
        <Card isList>
          {TIPS.map(tip => (
            <ListRow key={tip.title} {...tip} />
          ))}
        </Card>
      </ScrollContent>
    </Screen>
  );
}
