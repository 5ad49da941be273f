import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { ArtistAvatar } from '../../components/artists/ArtistAvatar';
import { formatSessionOffer } from '../../components/artists/labels';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { PortfolioEditor } from '../../components/portfolio/PortfolioEditor';
import { describeUploads } from '../../components/uploads/uploadText';
import type { PortfolioItem, SocialHandle } from '../../generated';
import { useMe } from '../../hooks/queries/me';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useDraftAutosave } from '../../hooks/useStoredDraft';
import { useStoreState } from '../../hooks/useStoreState';

import { StepIntroduction } from './OnboardingHeader';
import { SocialHandleFields } from './SocialHandleFields';
import { useApplicationForm } from './useApplicationForm';

interface ApplicationFormProps {
  images: PortfolioItem[];
  initialHandles: SocialHandle[];
  draftKey: string;
  rejectReason?: string | null;
  onSubmitted(): void;
}

export function ApplicationForm(props: ApplicationFormProps): ReactElement {
  const { images, initialHandles, draftKey, rejectReason, onSubmitted } = props;
  const navigation = useNavigation();
  const me = useMe();
  const isOnline = useIsOnline();
  const uploadDescription = useStoreState(state => describeUploads(state.uploads.items));
  const form = useApplicationForm(images.length, initialHandles, onSubmitted);
  useDraftAutosave(draftKey, form.handles);

  return (
    <ScrollContent
      footer={
        <>
          {uploadDescription ? (
            <AppText variant="caption" isCentered aria-live="polite">
              {uploadDescription}
            </AppText>
          ) : (
            form.errorMessages.map(message => (
              <Notice key={message} tone="error" message={message} />
            ))
          )}
          <Button
            label="Submit application"
            isDisabled={!isOnline || uploadDescription !== ''}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <StepIntroduction
        stepNumber={2}
        title="Show us your work"
        subtitle="Natural light, no filters, a range of skin tones."
      />
      {rejectReason ? (
        <Notice tone="warning" icon="message-text-outline" message={`Last time: ${rejectReason}`} />
      ) : null}
      <PortfolioEditor images={images} />
      <SocialHandleFields
        handles={form.handles}
        getError={form.getHandleError}
        onChange={form.setHandles}
      />
      <Card isList>
        <ListRow
          leading={<ArtistAvatar artist={me} />}
          title={me.displayName}
          subtitle={formatSessionOffer(me)}
          value="Edit"
          onPress={() => navigation.navigate('ProfileSetup', undefined, { pop: true })}
        />
      </Card>
    </ScrollContent>
  );
}
