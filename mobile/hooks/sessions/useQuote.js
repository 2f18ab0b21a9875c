import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { keptOffline } from '../../api/queryCache';
import { getLocation, getQuote } from '../../api/sessions';

// A stay that starts now slides through the tariff's time bands while the screen is open.
const REQUOTE_MS = 30_000;

export const quoteKey = (request) => ['quote', request];

export const useOfferPlace = (locationId) =>
  useQuery({
    queryKey: ['offer-place', locationId],
    queryFn: () => getLocation(locationId),
    ...keptOffline,
  });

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
