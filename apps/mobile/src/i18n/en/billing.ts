import { legal } from './legal';

export const billing = {
  title: 'Pressure Log Pro',
  activeTitle: 'You have Pro',
  stores: { 'app-store': 'the App Store', 'google-play': 'Google Play' },
  status: {
    free: 'Longer forecasts, reviews and exports',
    activeUntil: 'Active. This period ends on {{date}}.',
    awaitingRenewal: 'Active. Connect to the internet to check your renewal.',
  },
  features: {
    forecast: '{{forecastDays}}-day forecast and {{graphHistoryDays}} days on the graph',
    diary: 'All your logs, with the pressure around each',
    review: 'Monthly review and finer counts',
    alerts: 'Your own alert threshold, up to {{locationCount}} locations',
    exports: 'PDF and CSV export for any period',
    widget: '24-hour graph on the wide widget',
  },
  introduction: 'Logging, alerts, your counts and every safety feature are always free. Pro adds:',
  choosePlan: 'Choose a plan',
  plans: {
    yearly: { title: 'Yearly · {{price}}', price: '{{price}} a year' },
    weekly: { title: 'Weekly · {{price}}', price: '{{price}} a week' },
  },
  trial: {
    day_one: '{{count}} day free',
    day_other: '{{count}} days free',
    week_one: '{{count}} week free',
    week_other: '{{count}} weeks free',
    month_one: '{{count}} month free',
    month_other: '{{count}} months free',
    year_one: '{{count}} year free',
    year_other: '{{count}} years free',
  },
  trialThenPrice: '{{trial}}, then {{price}}',
  renewal: {
    trial:
      'When the trial ends, Pro renews automatically at {{price}}. To avoid a charge, cancel in {{store}} at least 24 hours before the trial or period ends.',
    paid: 'You pay today, and Pro renews automatically at {{price}}. To stop it, cancel in {{store}} at least 24 hours before the period ends.',
  },
  startTrial: 'Start free trial',
  subscribe: 'Subscribe',
  restore: 'Restore purchases',
  loadingPlans: 'Loading prices…',
  offline: { title: 'You are offline', message: 'Connect to the internet to see prices or restore Pro.' },
  plansFailed: {
    title: 'Prices could not be loaded',
    message: 'Check that you are signed in to the store on this phone.',
  },
  outcomes: {
    pending: 'Your purchase is pending approval or payment. Pro turns on by itself once it goes through.',
    cancelled: 'Purchase cancelled. You were not charged.',
    suspended: 'Your subscription is paused, or its last payment failed. Resume it in the store to get Pro back.',
    unconfirmed:
      'Your purchase went through, but Pro is not on yet. There is no need to buy again: tap Restore purchases, or we will retry when you next open the app.',
    nothingToRestore:
      'No active subscription was found. Check that you are using the store account you bought it with.',
    serverUnavailable: 'Pro cannot be bought right now. You were not charged. Try again later.',
    purchaseFailed: 'The purchase failed. Check your payment method in the store, then try again.',
    restoreFailed: 'Your purchases could not be restored. Check your connection, then try again.',
  },
  manage: {
    title: 'Manage subscription',
    subtitle: 'Change plan or cancel in {{store}}',
    footer: 'If Pro ends, all your logs and locations are kept.',
    failed: 'That page did not open. Open {{store}} and choose Subscriptions.',
  },
  legal,
};
