export const ExpiringDocuments = () => null;
