export { OnboardingScreen } from './OnboardingScreen';
export { useRouteAfterOnboarding } from './route-after-onboarding';
