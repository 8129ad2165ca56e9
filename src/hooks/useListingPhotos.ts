import {useEffect, useState} from 'react';
import {v4 as createUuid} from 'uuid';
import type {RequestErrorCode} from '../services/apiError';
import {uploadPhoto} from '../store/photos/uploadPhoto';
import type {PickedFile} from '../types/platformServices';
import {MAX_LISTING_PHOTO_COUNT} from '../utils/photos';
import {useAppDispatch} from './useAppDispatch';

export type DraftPhoto = {id: string} & (
  | {status: 'uploading'; file: PickedFile; progress: number}
  | {status: 'failed'; file: PickedFile; errorCode: RequestErrorCode}
  | {status: 'stored'; file?: PickedFile; key: string}
);

export type ListingPhotos = ReturnType<typeof useListingPhotos>;

/** The photos of a listing form. Each uploads when it is added; saving attaches `keys`. */
export function useListingPhotos(savedKeys: string[]) {
  const dispatch = useAppDispatch();
  const [initialPhotos] = useState(() =>
    savedKeys.map((key): DraftPhoto => ({id: key, status: 'stored', key})),
  );
  const [items, setItems] = useState(initialPhotos);
  const [controllers] = useState(() => new Map<string, AbortController>());
  const remainingCount = MAX_LISTING_PHOTO_COUNT - items.length;

  useEffect(
    () => () => controllers.forEach(controller => controller.abort()),
    [controllers],
  );

  function replacePhoto(photo: DraftPhoto) {
    setItems(current =>
      current.map(item => (item.id === photo.id ? photo : item)),
    );
  }

  async function startUpload(id: string, file: PickedFile) {
    const controller = new AbortController();
    controllers.set(id, controller);
    const onProgress = (progress: number) =>
      replacePhoto({id, file, status: 'uploading', progress});
    onProgress(0);
    const result = await dispatch(
      uploadPhoto('listing', {file, onProgress}, controller.signal),
    );
    replacePhoto(
      'photo' in result
        ? {id, file, status: 'stored', key: result.photo.key}
        : {id, file, status: 'failed', errorCode: result.error.code},
    );
  }

  /** Older Android pickers ignore the selection limit, so extra files are dropped here. */
  function addPhotos(files: PickedFile[]) {
    for (const file of files.slice(0, remainingCount)) {
      const id = createUuid();
      setItems(current => [
        ...current,
        {id, file, status: 'uploading', progress: 0},
      ]);
      startUpload(id, file);
    }
  }

  function removePhoto(id: string) {
    controllers.get(id)?.abort();
    setItems(current => current.filter(item => item.id !== id));
  }

  return {
    items,
    remainingCount,
    keys: items.flatMap(item => (item.status === 'stored' ? [item.key] : [])),
    isUploading: items.some(item => item.status === 'uploading'),
    errorCode: items.find(item => item.status === 'failed')?.errorCode,
    isDirty:
      items.length !== initialPhotos.length ||
      items.some((item, index) => item !== initialPhotos[index]),
    addPhotos,
    removePhoto,
    retryUpload: startUpload,
  };
}
