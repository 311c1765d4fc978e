export const onboarding = {
  title: 'Welcome',
  continue: 'Continue',
  consentTitle: 'Store my logs on the server',
};
