import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import {
  PortfolioGallery,
  PortfolioGallerySkeleton,
} from '../../components/artists/PortfolioGallery';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { SectionHeader } from '../../components/SectionHeader';
import { QueryFallback } from '../../components/states/QueryFallback';
import { TextButton } from '../../components/TextButton';
import type { PortfolioItem } from '../../generated';

// Keeps the settings below the gallery within reach.
const COLLAPSED_IMAGE_COUNT = 4;

export function PortfolioSection({
  query,
}: {
  query: UseQueryResult<PortfolioItem[]>;
}): ReactElement {
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const images = query.data;

  return (
    <>
      <SectionHeader title="Portfolio">
        <TextButton
          label="Edit"
          aria-label="Edit portfolio"
          onPress={() => navigation.navigate('EditPortfolio')}
        />
      </SectionHeader>
      {!images && <QueryFallback query={query} skeleton={<PortfolioGallerySkeleton />} />}
      {images?.length === 0 && (
        <Notice icon="image-plus" message="No pictures yet. Tap Edit to show clients your work." />
      )}
      {images && images.length > 0 && (
        <PortfolioGallery
          images={images}
          visibleCount={isExpanded ? undefined : COLLAPSED_IMAGE_COUNT}
        />
      )}
      {images && images.length > COLLAPSED_IMAGE_COUNT && !isExpanded && (
        <Button
          label={`Show all ${images.length} pictures`}
          variant="secondary"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
