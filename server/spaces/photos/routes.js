import { finished } from 'node:stream';
import { SPACE_LIMITS } from '@kerbwise/rules/space';
import multer from 'multer';
import { z } from 'zod';
import { idParams, queryNumber } from '../../http/inputs.js';
import { Refusal, found, invalid, notFound } from '../../http/refusal.js';
import { PHOTO_SIZES, encodePhoto } from './encode.js';
import { photoLinksSchema } from './links.js';
import { storePhoto, unusedPhotos } from './store.js';

const MAX_UPLOADS_AT_ONCE = 12;

const readForm = multer({
  limits: { fileSize: SPACE_LIMITS.photoBytes, files: 1, fields: 5, fieldSize: 1024 },
}).single('photo');

/** Uploads are held in memory, so each process takes only a few at a time from one account. */
function limitUploads() {
  const underWay = new Map();
  return (req, res, next) => {
    const { id } = res.locals.user;
    const count = underWay.get(id) ?? 0;
    if (count >= MAX_UPLOADS_AT_ONCE) {
      throw new Refusal(429, 'rate_limited', `Send at most ${MAX_UPLOADS_AT_ONCE} photos at once.`);
    }
    underWay.set(id, count + 1);
    finished(res, () => {
      if (underWay.get(id) > 1) underWay.set(id, underWay.get(id) - 1);
      else underWay.delete(id);
    });
    next();
  };
}

function readUpload(req, res, next) {
  readForm(req, res, (error) => {
    if (error?.code === 'LIMIT_FILE_SIZE') {
      const message = `A photo can be ${SPACE_LIMITS.photoBytes / 2 ** 20} MB at most.`;
      return next(new Refusal(413, 'photo_too_large', message));
    }
    if (!error && req.file) return next();
    next(invalid({ photo: 'Send one file in this field, as multipart/form-data' }));
  });
}

export const photoRoutes = ({ db, clock, links }) => [
  {
    method: 'post',
    path: '/photos',
    status: 201,
    summary:
      "Upload a JPEG, PNG or WebP in the field `photo`, then save its id in a space's photos",
    accepts: 'multipart/form-data',
    before: [limitUploads(), readUpload],
    response: photoLinksSchema,
    refusals: {
      413: ['photo_too_large'],
      422: ['not_a_photo', 'too_many_pixels'],
      429: ['rate_limited'],
    },
    async handle({ user, req }) {
      const photo = await encodePhoto(req.file.buffer);
      const id = await db.transaction((tx) => storePhoto(tx, user.id, photo, clock.now()));
      return links.linksTo(id);
    },
  },
  {
    method: 'get',
    path: '/photos',
    summary: 'Your uploads that no space uses yet',
    response: z.array(photoLinksSchema),
    handle: async ({ user }) =>
      (await unusedPhotos(db, user.id)).map(({ id }) => links.linksTo(id)),
  },
  {
    method: 'get',
    path: '/photos/:id/:size',
    access: 'public',
    summary: 'A photo, by a link that came with its space',
    params: idParams.extend({ size: z.enum(PHOTO_SIZES) }),
    query: z.object({
      until: queryNumber(z.int()).default(0),
      proof: z.string().max(100).default(''),
    }),
    produces: 'image/jpeg',
    async handle({ params, query, res }) {
      if (!links.isGood(params.id, query)) throw notFound('photo');
      const photo = await db.one(`SELECT ${params.size} AS bytes FROM photos WHERE id = $1`, [
        params.id,
      ]);
      const { bytes } = found(photo, 'photo');
      const seconds = Math.floor((query.until - Date.now()) / 1000);
      res.setHeader('Cache-Control', `private, max-age=${seconds}, immutable`);
      return bytes;
    },
  },
];
