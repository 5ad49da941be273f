import { Linking } from 'react-native';

import type { IconName } from '../components/Icon';

import { useServices } from './useServices';
import { useToast } from './useToast';

export interface LegalLink {
  title: string;
  icon: IconName;
  open(): void;
}

/** The terms and the privacy policy, each only when its address is configured. */
export function useLegalLinks(): LegalLink[] {
  const { termsUrl, privacyUrl } = useServices().environment;
  const showToast = useToast();

  function buildLinks(title: string, icon: IconName, url: string | undefined): LegalLink[] {
    const showFailure = (): void => showToast("We couldn't open that page.", 'error');
    return url ? [{ title, icon, open: () => void Linking.openURL(url).catch(showFailure) }] : [];
  }

  return [
    ...buildLinks('Terms of service', 'file-document-outline', termsUrl),
    ...buildLinks('Privacy policy', 'shield-lock-outline', privacyUrl),
  ];
}
