export const PasskeyButton = () => null;
