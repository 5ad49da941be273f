import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';

import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
  label: string;
  icon: IconName;
  onPress(): void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface ActionSheetProps extends Omit<SheetProps, 'children'> {
  /** The sheet closes after an action. */
  actions: SheetAction[];
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View>
        {actions.map(action => (
          <ListRow
            key={action.label}
            title={action.label}
            icon={action.icon}
            titleColor={action.isDestructive ? 'error' : undefined}
            isDisabled={action.isDisabled}
            trailing={null}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
