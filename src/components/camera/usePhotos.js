import {useRef, useState} from 'react';

/** The photos taken so far. `selectedPhoto` is the one under review, if any. */
export function usePhotos(namePrefix) {
  const viewfinderRef = useRef(null);
  const [photos, setPhotos] = useState([]);
  // The position of the photo under review, or that the next capture will fill.
  const [position, setPosition] = useState({index: 0, isReviewing: false});
  const [status, setStatus] = useState('idle');
  const {index, isReviewing} = position;

  async function capturePhoto() {
    setStatus('capturing');
    try {
      const name = `${namePrefix}-${index + 1}.jpg`;
      const photo = await viewfinderRef.current.capturePhoto(name);
      setPhotos([...photos.slice(0, index), photo, ...photos.slice(index + 1)]);
      setPosition({index, isReviewing: true});
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  function deletePhoto() {
    setPhotos(photos.filter(photo => photo !== photos[index]));
    setPosition({index: photos.length - 1, isReviewing: false});
  }

  return {
    viewfinderRef,
    photos,
    index,
    selectedPhoto: isReviewing ? photos[index] : null,
    status,
    capturePhoto,
    deletePhoto,
    reportFailure: () => setStatus('failed'),
    selectPhoto: photo =>
      setPosition({index: photos.indexOf(photo), isReviewing: true}),
    startNextPhoto: () =>
      setPosition({index: photos.length, isReviewing: false}),
    startRetake: () => setPosition({index, isReviewing: false}),
  };
}
