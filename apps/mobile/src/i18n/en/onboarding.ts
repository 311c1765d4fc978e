export const onboarding = {
  tagline: 'For heads and bodies that feel the weather.',
  features: {
    alerts: 'Get an alert before pressure drops',
    logging: 'Log how you feel with one tap',
    counts: 'See if drop days are worse for you',
  },
  consentTitle: 'Store my logs on the server',
  consentMessage:
    'Logs are health data. Turn this on to agree to a copy for backup and sync. Otherwise they stay on this phone. You can change this in Settings.',
  locationReason: 'Next, the app asks for your location to get the forecast. Only the rough area leaves your phone.',
  continue: 'Continue',
  routes: { Import: 'Import a diary', Account: 'New phone? Sign in' },
};
