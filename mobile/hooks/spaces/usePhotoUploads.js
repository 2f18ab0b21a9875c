import { SPACE_LIMITS } from '@kerbwise/rules/space';
import { useQuery } from '@tanstack/react-query';
import * as ImagePicker from 'expo-image-picker';
import { useState } from 'react';
import { listUnusedPhotos, photoSource, uploadPhoto } from '../../api/spaces';

// Both settings make a phone hand over JPEG in place of HEIC.
const AS_JPEG = {
  mediaTypes: ['images'],
  quality: 0.8,
  preferredAssetRepresentationMode: 'compatible',
};

const refusal = (code) => Object.assign(new Error(code), { code });

async function pick(source, room) {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    throw refusal('camera_denied');
  }
  const launch = source === 'camera' ? 'launchCameraAsync' : 'launchImageLibraryAsync';
  const options = { ...AS_JPEG, allowsMultipleSelection: true, selectionLimit: room };
  const { assets } = await ImagePicker[launch](options).catch(() => {
    throw refusal('not_a_photo');
  });
  return assets ?? [];
}

/** The photos of a space's form. A refused one sets `error`, and the others are still added. */
export function usePhotoUploads(space, form, change) {
  const [uploaded, setUploaded] = useState([]);
  const [waiting, setWaiting] = useState(0);
  const [error, setError] = useState(null);
  const known = [...(space?.photoLinks ?? []), ...uploaded];
  const { data: earlier = [] } = useQuery({
    queryKey: ['spaces', 'unused-photos'],
    queryFn: listUnusedPhotos,
    enabled: form.photos.some((id) => !known.some((links) => links.id === id)),
  });
  const room = SPACE_LIMITS.photos - form.photos.length - waiting;

  async function send(asset) {
    if (asset.file?.size > SPACE_LIMITS.photoBytes) throw refusal('photo_too_large');
    const links = await uploadPhoto(asset);
    setUploaded((others) => [...others, links]);
    change(({ photos }) => ({ photos: [...photos, links.id] }));
  }

  /** `source` is `library` or `camera`. */
  async function add(source) {
    setError(null);
    const assets = (await pick(source, room).catch(setError)) ?? [];
    if (assets.length > room) setError(refusal('too_many_photos'));
    const taken = assets.slice(0, room);
    setWaiting((count) => count + taken.length);
    for (const asset of taken) {
      await send(asset).catch(setError);
      setWaiting((count) => count - 1);
    }
  }

  const photos = form.photos.map((id) => {
    const links = [...known, ...earlier].find((one) => one.id === id);
    return { id, source: links && photoSource(links, 'small') };
  });
  return { photos, waiting, room, error, add };
}
