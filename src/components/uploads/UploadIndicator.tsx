import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';

import { colors } from '../../config/colors';
import { GUTTER, radii, sizes } from '../../config/layout';
import type { ArtistStatus } from '../../generated';
import { useMe } from '../../hooks/queries/me';
import { useHomeBarInset } from '../../hooks/useBottomInset';
import { useStoreState } from '../../hooks/useStoreState';
import type { UploadKind } from '../../store/uploadSlice';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Picture } from '../Picture';
import { Column } from '../Stack';
import { Touchable } from '../Touchable';

import { ProgressBar } from './ProgressBar';
import { describeUploads } from './uploadText';

type UploadRoute = 'Application' | 'ProfileSetup' | 'EditPortfolio' | 'EditProfile';
type UploadRoutes = Partial<Record<UploadKind, UploadRoute>>;

// The screen that shows each kind. A screenshot's upload ends when its form closes.
const APPLYING_ROUTES: UploadRoutes = { portfolio: 'Application', avatar: 'ProfileSetup' };
const ROUTES: Partial<Record<ArtistStatus, UploadRoutes>> = {
  draft: APPLYING_ROUTES,
  rejected: APPLYING_ROUTES,
  approved: { portfolio: 'EditPortfolio', avatar: 'EditProfile' },
};

/** Floats above other screens while an upload is unfinished, and leads back to it. */
export function UploadIndicator(): ReactElement | null {
  const navigation = useNavigation();
  const { status } = useMe();
  const bottom = useHomeBarInset() + sizes.tabBar + 2 * GUTTER;
  const uploads = useStoreState(
    ({ uploads: { items, displayedKinds } }) => items.filter(item => !displayedKinds[item.kind]),
    shallowEqual,
  );
  const upload = uploads.find(item => item.status === 'uploading') ?? uploads[0];
  const route = upload && ROUTES[status]?.[upload.kind];
  if (!upload || !route) {
    return null;
  }

  const description = describeUploads(uploads);
  return (
    <Touchable
      aria-label={description}
      onPress={() => navigation.navigate(route, undefined, { pop: true })}
      style={[styles.indicator, { bottom }]}
    >
      <Picture source={upload.image.uri} style={styles.picture} />
      <Column gap={6} style={styles.status}>
        <AppText variant="status">{description}</AppText>
        {!upload.errorMessage && <ProgressBar progress={upload.progress} />}
      </Column>
      {upload.errorMessage ? <Icon name="alert-circle" size={20} color="error" /> : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: {
    position: 'absolute',
    right: GUTTER,
    maxWidth: 288,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 6,
    paddingRight: 16,
    borderRadius: radii.capsule,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.raised,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  picture: { width: 36, height: 36, borderRadius: 18 },
  status: { flexShrink: 1 },
});
