export const LogsTab = () => null;
