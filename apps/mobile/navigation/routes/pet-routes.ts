export const petRoutes = {};
