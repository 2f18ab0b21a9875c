import { useEffect, useState } from 'react';
import { api } from '../api/client.js';

/** A picture that needs the token. Its `alt` text stands in until it has come. */
export function ProtectedImage({ path, alt }) {
  const [source, setSource] = useState();
  useEffect(() => {
    const address = api.get(path, { responseType: 'blob' }).then(URL.createObjectURL, () => {});
    address.then(setSource);
    return () => address.then(URL.revokeObjectURL);
  }, [path]);
  return <img className="photo" src={source} alt={alt} />;
}
