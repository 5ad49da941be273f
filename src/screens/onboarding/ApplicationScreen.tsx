import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';
import { PortfolioEditorSkeleton } from '../../components/portfolio/PortfolioEditorSkeleton';
import { QueryContent } from '../../components/states/QueryContent';
import type { SocialHandle } from '../../generated';
import { useLatestApplication } from '../../hooks/queries/application';
import { useMe } from '../../hooks/queries/me';
import { usePortfolio } from '../../hooks/queries/portfolio';
import { useStoredDraft } from '../../hooks/useStoredDraft';

import { ApplicationForm } from './ApplicationForm';
import { OnboardingHeader } from './OnboardingHeader';

const FIRST_HANDLES: SocialHandle[] = [{ platform: 'instagram', handle: '' }];

export function ApplicationScreen(): ReactElement {
  const me = useMe();
  const portfolioQuery = usePortfolio();
  // A rejected artist arrives from Application status, which has loaded this.
  const rejectedApplication = useLatestApplication().data;
  const draftKey = `application-draft.${me.id}`;
  const { values: draftHandles, deleteDraft } = useStoredDraft<SocialHandle[]>(draftKey);

  return (
    <Screen header={<OnboardingHeader title="Your application" />}>
      <QueryContent query={portfolioQuery} skeleton={<PortfolioEditorSkeleton />}>
        {images =>
          draftHandles !== undefined && (
            <ApplicationForm
              images={images}
              initialHandles={draftHandles ?? rejectedApplication?.socialHandles ?? FIRST_HANDLES}
              draftKey={draftKey}
              onSubmitted={deleteDraft}
              rejectReason={rejectedApplication?.rejectReason}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
