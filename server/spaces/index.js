import { bookingRoutes } from './bookings.js';
import { createDeletion } from './deletion.js';
import { createEditing } from './editing.js';
import { hostRoutes } from './hostRoutes.js';
import { createListing } from './listing.js';
import { createNews } from './news.js';
import { createOccupancy } from './occupancy.js';
import { operatorRoutes } from './operatorRoutes.js';
import { createLinks } from './photos/links.js';
import { photoRoutes } from './photos/routes.js';
import { sweepPhotos } from './photos/store.js';
import { createPresenters } from './presenters.js';
import { reportRoutes } from './reports.js';
import { createReview } from './review.js';
import { sweepEvents } from './store.js';

export function createSpaces(platform) {
  const { db, clock } = platform;
  const links = createLinks(platform);
  const present = createPresenters(links);
  const occupancy = createOccupancy(platform);
  const news = createNews(platform);
  const listing = createListing({ db, occupancy, present });

  return {
    admitStay: occupancy.admitStay,
    stayRefusals: occupancy.stayRefusals,
    accessNotes: listing.accessNotes,
    tellHost: news.tellHost,
    ...createDeletion(platform),

    async sweep() {
      await sweepEvents(db, clock.now());
      await sweepPhotos(db, clock.now());
      await news.sweep();
    },

    routes: [
      ...hostRoutes({ db, present, editing: createEditing(platform) }),
      ...operatorRoutes({ present, review: createReview({ db, clock, news }) }),
      ...bookingRoutes(platform),
      ...listing.routes,
      ...news.routes,
      ...photoRoutes({ db, clock, links }),
      ...reportRoutes(platform),
    ],
  };
}
