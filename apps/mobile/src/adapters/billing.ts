import { Linking, Platform } from 'react-native';
import * as iap from 'react-native-iap';
import type { Billing } from '../interfaces/billing';
import { createIapBilling } from './iap-billing';

const PLAY_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

export function createBilling(): Billing {
  if (Platform.OS === 'ios') {
    return { ...createIapBilling(iap, 'app-store'), openSubscriptionManagement: () => iap.deepLinkToSubscriptions() };
  }
  return {
    ...createIapBilling(iap, 'google-play'),
    openSubscriptionManagement: () => Linking.openURL(PLAY_SUBSCRIPTIONS_URL),
  };
}
