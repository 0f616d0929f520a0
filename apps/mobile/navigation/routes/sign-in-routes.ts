export const signInRoutes = {};
