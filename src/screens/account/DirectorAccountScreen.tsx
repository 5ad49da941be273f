import type { ReactElement } from 'react';

import { AccountLinks } from '../../components/account/AccountLinks';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TitleHeader } from '../../components/layout/TitleHeader';

import { AccountSummary } from './AccountSummary';

export function DirectorAccountScreen(): ReactElement {
  return (
    <Screen hasGlow header={<TitleHeader title="Account" />}>
      <ScrollContent>
        <AccountSummary />
        <AccountLinks />
      </ScrollContent>
    </Screen>
  );
}
