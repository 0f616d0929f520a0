import { OnboardingScreen } from '@/screens/onboarding/OnboardingScreen';

export const onboardingRoutes = { Onboarding: OnboardingScreen };
