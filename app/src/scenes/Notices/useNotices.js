export const useNotices = () => {};
