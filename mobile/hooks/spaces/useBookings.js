import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { keptOffline } from '../../api/queryCache';
import { listBookings } from '../../api/spaces';

const PAGE = 50;

// A booking that is made or ends between two pages moves the rest along, and may come twice.
const eachOnce = ({ pages }) => [...new Map(pages.flat().map((one) => [one.id, one])).values()];

/** A space's bookings, open ones first, a page at a time. `plate` may be part of one. */
export const useBookings = (spaceId, plate) =>
  useInfiniteQuery({
    queryKey: ['spaces', 'bookings', spaceId, plate],
    queryFn: ({ pageParam }) => listBookings(spaceId, { plate, limit: PAGE, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (page, pages) => (page.length === PAGE ? pages.length * PAGE : undefined),
    select: eachOnce,
    placeholderData: keepPreviousData,
    ...(!plate && keptOffline),
  });
