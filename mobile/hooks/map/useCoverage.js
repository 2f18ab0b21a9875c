import { useQuery } from '@tanstack/react-query';
import { getCountryCoverage, getCoverage } from '../../api/map';
import { keptOffline } from '../../api/queryCache';

export const useCoverage = () =>
  useQuery({ queryKey: ['coverage'], queryFn: getCoverage, ...keptOffline });

export const useCountryCoverage = (countryCode) =>
  useQuery({
    queryKey: ['coverage', countryCode],
    queryFn: () => getCountryCoverage(countryCode),
    ...keptOffline,
  });
