export const phraseRoutes = {};
