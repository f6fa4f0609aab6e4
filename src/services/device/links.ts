import { Linking, Platform } from 'react-native';
import type { Config } from '../../config';
import type { Links } from '../system';

export function createLinks(policyUrls: Config['links']): Links {
  const urls = {
    ...policyUrls,
    subscriptions:
      Platform.OS === 'ios'
        ? 'https://apps.apple.com/account/subscriptions'
        : 'https://play.google.com/store/account/subscriptions',
  };
  return {
    open: target =>
      target === 'systemSettings'
        ? Linking.openSettings()
        : Linking.openURL(urls[target]),
  };
}
