import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { AudienceCaption } from '../../components/notes/AudienceCaption';
import { CaptionedText } from '../../components/notes/CaptionedText';
import { SectionHeader } from '../../components/SectionHeader';
import { Row } from '../../components/Stack';
import { Skeleton, SkeletonBlock } from '../../components/states/Skeleton';
import { Tag } from '../../components/Tag';
import { SKIN_TYPES, UNDERTONES } from '../../config/beautyProfile';
import type { BeautyProfile } from '../../generated';

import { SkinToneScale } from './SkinToneScale';

interface BeautyProfileSectionProps {
  clientId: string;
  query: UseQueryResult<BeautyProfile>;
}

export function BeautyProfileSection(props: BeautyProfileSectionProps): ReactElement {
  return (
    <>
      <SectionHeader title="Beauty profile">
        <AudienceCaption />
      </SectionHeader>
      <ProfileCard {...props} />
    </>
  );
}

function ProfileCard({ clientId, query }: BeautyProfileSectionProps): ReactElement {
  const navigation = useNavigation();
  if (query.isLoading) {
    return (
      <Skeleton>
        <SkeletonBlock height={120} />
      </Skeleton>
    );
  }
  if (!query.data) {
    return (
      <Card isList>
        <ListRow
          icon={query.isPaused ? 'cloud-off-outline' : 'alert-circle-outline'}
          title="Can't be loaded right now"
          subtitle={query.isPaused ? "It's private, so it isn't kept offline." : 'Tap to retry.'}
          onPress={query.isPaused ? undefined : query.refetch}
        />
      </Card>
    );
  }

  const { skinTone, sensitivities, shadeMatches, generalNotes } = query.data;
  const undertone = UNDERTONES.find(({ value }) => value === query.data.undertone);
  const skinType = SKIN_TYPES.find(({ value }) => value === query.data.skinType);
  const hasTags = Boolean(undertone ?? skinType ?? sensitivities);
  if (!hasTags && !skinTone && !shadeMatches && !generalNotes) {
    return (
      <Card isList>
        <ListRow
          icon="palette-outline"
          iconColor="accent"
          title="Start a beauty profile"
          subtitle="Skin tone, sensitivities and shade matches"
          onPress={() => navigation.navigate('ClientProfileEditor', { clientId })}
        />
      </Card>
    );
  }
  return (
    <Card>
      {skinTone && <SkinToneScale value={skinTone} />}
      {hasTags && (
        <Row isWrapping gap={6}>
          {undertone && <Tag label={`${undertone.label} undertone`} />}
          {skinType && <Tag label={`${skinType.label} skin`} />}
          {sensitivities !== '' && (
            <Row accessible aria-label={`Sensitivities: ${sensitivities}`} style={styles.warning}>
              <Tag label={sensitivities} tone="warning" icon="alert-outline" />
            </Row>
          )}
        </Row>
      )}
      <CaptionedText caption="Shade matches" text={shadeMatches} />
      <CaptionedText caption="Notes" text={generalNotes} />
    </Card>
  );
}

const styles = StyleSheet.create({
  warning: { maxWidth: '100%' },
});
