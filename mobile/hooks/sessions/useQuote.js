import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { getQuote } from '../../api/sessions';

// A stay that starts now slides through the tariff's time bands while the screen is open.
const REQUOTE_MS = 30_000;

export const quoteKey = (request) => ['quote', request];

export const useQuote = (request, enabled) =>
  useQuery({
    queryKey: quoteKey(request),
    queryFn: ({ signal }) => getQuote(request, signal),
    enabled,
    placeholderData: keepPreviousData,
    refetchInterval: REQUOTE_MS,
    gcTime: 0,
    meta: { quote: true },
  });
