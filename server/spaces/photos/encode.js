import { SPACE_LIMITS } from '@kerbwise/rules/space';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { Refusal } from '../../http/refusal.js';

const SIDES = { large: 1600, small: 480 };
export const PHOTO_SIZES = Object.keys(SIDES);

// Whatever its name or stated type, a file reaches no other decoder: not SVG's, for one.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp'].map((format) => `VipsForeignLoad${format}Buffer`),
});
sharp.cache(false);

// The largest picture takes some hundred megabytes to decode.
const inTurn = pLimit(2);

const unreadable = () =>
  new Refusal(422, 'not_a_photo', 'That file is not a complete JPEG, PNG or WebP picture.');

// sharp writes no metadata unless asked to, so the camera's position stays behind.
const scaled = (bytes, side) =>
  sharp(bytes, { failOn: 'truncated' })
    .autoOrient()
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer();

async function encode(bytes) {
  const { width, height } = await sharp(bytes, { limitInputPixels: false }).metadata();
  if (width * height > SPACE_LIMITS.photoPixels) {
    const message = `A photo can have ${SPACE_LIMITS.photoPixels / 1e6} megapixels at most.`;
    throw new Refusal(422, 'too_many_pixels', message);
  }
  const large = await inTurn(() => scaled(bytes, SIDES.large));
  return { large, small: await scaled(large, SIDES.small) };
}

/** An upload as upright JPEGs, `{large, small}`. */
export const encodePhoto = (bytes) =>
  encode(bytes).catch((error) => {
    throw error instanceof Refusal ? error : unreadable();
  });
