export const householdRoutes = {};
