export const legal = {
  terms: {
    title: 'Terms of use',
    sections: {
      purpose: {
        title: 'Not medical advice',
        message:
          'Pressure Log is a diary for your personal use. It is not a medical device and does not diagnose, treat or prevent any condition. Forecasts can be wrong and alerts can be late or missing. In an emergency, get care at once.',
      },
      payment: {
        title: 'Payment and renewal',
        message:
          'Pro is a weekly or yearly subscription, charged to your App Store or Google Play account at the price shown before you confirm. A free trial becomes a paid subscription when it ends. The subscription renews automatically unless you cancel at least 24 hours before the trial or period ends.',
      },
      cancellation: {
        title: 'Cancelling and refunds',
        message:
          'Cancel at any time in your store’s subscription settings. You keep Pro until the end of the period you paid for. Deleting the app or your account does not cancel it. The store handles refunds, and your rights under consumer law still apply.',
      },
      account: {
        title: 'One account at a time',
        message:
          'A subscription belongs to one Pressure Log account. Restoring it on another account moves it there. To use Pro on several phones, link the same email on each.',
      },
      ownership: {
        title: 'Your logs are yours',
        message: 'When Pro ends, the Pro views are hidden and nothing is deleted. The free features stay free.',
      },
    },
  },
  privacy: {
    title: 'Privacy policy',
    sections: {
      account: {
        title: 'What the server stores',
        message:
          'For forecasts and alerts: a random account ID, your locations rounded to about 25 km, your alert settings, unit, language, clock format and time zone, a notification token and the alerts sent to you. Your email address is stored only if you link it.',
      },
      purchases: {
        title: 'Purchases',
        message:
          'Apple or Google takes the payment, and we never see your card. We give the store your random account ID, and keep its subscription ID and expiry date. After you delete your account, those two are kept without any link to you for up to 400 days after the subscription’s last activity, to prevent misuse of refunds.',
      },
      sharing: {
        title: 'Who else receives data',
        message:
          'We do not sell data. Apple and Google deliver alerts, which hold no health data. An email provider delivers sign-in codes.',
      },
      retention: {
        title: 'Unused accounts',
        message: 'An anonymous account that is unused for two years is removed from the server.',
      },
    },
  },
};
