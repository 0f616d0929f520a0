import { HouseholdScreen } from '@/screens/household/HouseholdScreen';

export const householdRoutes = { Household: HouseholdScreen };
