import { DeleteAccountScreen } from '@/screens/account/DeleteAccountScreen';
import { PremiumScreen } from '@/screens/premium/PremiumScreen';
import { ContactScreen } from '@/screens/support/ContactScreen';
import { PrivacyScreen } from '@/screens/support/PrivacyScreen';

export const accountRoutes = {
  Premium: { screen: PremiumScreen, options: { presentation: 'modal' } },
  Contact: ContactScreen,
  Privacy: PrivacyScreen,
  DeleteAccount: DeleteAccountScreen,
} as const;
