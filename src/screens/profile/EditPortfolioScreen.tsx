import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { NavigationHeader } from '../../components/layout/NavigationHeader';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { PortfolioEditor } from '../../components/portfolio/PortfolioEditor';
import { PortfolioEditorSkeleton } from '../../components/portfolio/PortfolioEditorSkeleton';
import { Column } from '../../components/Stack';
import { QueryContent } from '../../components/states/QueryContent';
import { usePortfolio } from '../../hooks/queries/portfolio';

export function EditPortfolioScreen(): ReactElement {
  const query = usePortfolio();
  return (
    <Screen header={<NavigationHeader title="Edit portfolio" />}>
      <QueryContent query={query} skeleton={<PortfolioEditorSkeleton />}>
        {images => (
          <ScrollContent onRefresh={query.refetch}>
            <Column>
              <AppText variant="display" role="heading">
                Your best work
              </AppText>
              <AppText variant="secondary">
                The first picture is your cover. Clients see changes right away.
              </AppText>
            </Column>
            <PortfolioEditor images={images} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
