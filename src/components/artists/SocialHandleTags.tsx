import type { ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';

import type { SocialHandle, SocialPlatform } from '../../generated';
import { useToast } from '../../hooks/useToast';
import { Tag } from '../Tag';
import { Touchable } from '../Touchable';

import { SOCIAL_PLATFORMS } from './labels';

const PROFILE_URL_PREFIXES: Record<SocialPlatform, string> = {
  instagram: 'https://www.instagram.com/',
  tiktok: 'https://www.tiktok.com/@',
  youtube: 'https://www.youtube.com/@',
  pinterest: 'https://www.pinterest.com/',
  facebook: 'https://www.facebook.com/',
  x: 'https://x.com/',
};

/** One tag per handle, for a wrapping Row. Pressing a tag opens that profile. */
export function SocialHandleTags({ handles }: { handles: SocialHandle[] }): ReactNode {
  const showToast = useToast();

  function openProfile({ platform, handle }: SocialHandle): void {
    Linking.openURL(PROFILE_URL_PREFIXES[platform] + encodeURIComponent(handle)).catch(() =>
      showToast("We couldn't open that profile.", 'error'),
    );
  }

  return handles.map(item => {
    const { label, icon } = SOCIAL_PLATFORMS[item.platform];
    return (
      <Touchable
        key={`${item.platform} ${item.handle}`}
        role="link"
        aria-label={`@${item.handle} on ${label}`}
        hitSlop={{ top: 9, bottom: 9 }}
        onPress={() => openProfile(item)}
        style={styles.link}
      >
        <Tag tone="accent" icon={icon} label={`@${item.handle}`} />
      </Touchable>
    );
  });
}

const styles = StyleSheet.create({
  link: { maxWidth: '100%' },
});
