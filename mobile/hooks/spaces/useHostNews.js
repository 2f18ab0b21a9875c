export const useHostNews = () => false;
