export const needsHomeScreen = false;
