import type { Failure } from '@ayari/domain/errors';
import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useRef, useState } from 'react';
import { sendCommand } from '../redux/sendCommand';
import type { LocalPhoto } from '../types/photos';
import { useAppDispatch } from './useStore';

export interface PhotoUpload {
  key: string;
  status: 'sending' | 'failed' | 'sent';
  /** Until the upload succeeds, this is the URL of the photo that it replaces, or null. */
  url: string | null;
  localPhoto?: LocalPhoto;
  failure?: Failure;
}

interface PhotoUploadsOptions {
  /** With a `maxCount` of 1, a new photo replaces the current one. */
  maxCount: number;
  /** Read on the first render only. Null entries are ignored. */
  initialUrls?: readonly (string | null)[];
  onChange?: (urls: string[], isComplete: boolean) => void;
}

export interface PhotoUploads {
  items: PhotoUpload[];
  maxCount: number;
  urls: string[];
  /** False while a photo is sending or has failed: submitting the form then would lose it. */
  isComplete: boolean;
  addPhotos: (photos: LocalPhoto[]) => void;
  removePhoto: (key: string) => void;
  movePhoto: (key: string, toIndex: number) => void;
  retryFailed: () => void;
}

function summarizeUploads(items: PhotoUpload[]) {
  return {
    urls: items.flatMap((upload) => upload.url ?? []),
    isComplete: items.every((upload) => upload.status === 'sent'),
  };
}

/** The state behind a PhotoGridField or a PhotoSlot. */
export function usePhotoUploads({
  maxCount,
  initialUrls = [],
  onChange,
}: PhotoUploadsOptions): PhotoUploads {
  const dispatch = useAppDispatch();
  const [items, setItems] = useState<PhotoUpload[]>(() =>
    initialUrls.filter((url) => url !== null).map((url) => ({ key: url, status: 'sent', url })),
  );
  // An upload outlives the render that started it, so it reads the current values through refs.
  const itemsRef = useRef(items);
  const onChangeRef = useRef(onChange);
  const queueRef = useRef(Promise.resolve());
  const isMountedRef = useRef(true);
  useEffect(() => {
    onChangeRef.current = onChange;
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, [onChange]);

  function commitItems(nextItems: PhotoUpload[]) {
    if (!isMountedRef.current) return;
    itemsRef.current = nextItems;
    setItems(nextItems);
    const { urls, isComplete } = summarizeUploads(nextItems);
    onChangeRef.current?.(urls, isComplete);
  }

  function findItem(key: string) {
    return itemsRef.current.find((upload) => upload.key === key);
  }

  function updateItem(key: string, changes: Partial<PhotoUpload>) {
    commitItems(
      itemsRef.current.map((item) => (item.key === key ? { ...item, ...changes } : item)),
    );
  }

  async function sendPhoto(key: string) {
    const localPhoto = findItem(key)?.localPhoto;
    if (!localPhoto || !isMountedRef.current) return;
    const result = await dispatch(sendCommand('uploadPhoto', { base64: localPhoto.base64 }));
    if (result.ok) updateItem(key, { status: 'sent', url: result.output.url });
    else updateItem(key, { status: 'failed', failure: result.failure });
  }

  // One at a time: parallel uploads share a slow uplink, and then all of them time out.
  function enqueueUpload(key: string) {
    const failure: Failure = { code: 'outcome_unknown', params: {} };
    queueRef.current = queueRef.current
      .then(() => sendPhoto(key))
      .catch(() => updateItem(key, { status: 'failed', failure }));
  }

  function addPhotos(photos: LocalPhoto[]) {
    const isReplacement = maxCount === 1;
    const keptItems = isReplacement ? [] : itemsRef.current;
    const url = isReplacement ? (itemsRef.current[0]?.url ?? null) : null;
    const addedItems = photos
      .slice(0, maxCount - keptItems.length)
      .map((localPhoto): PhotoUpload => ({ key: nanoid(), status: 'sending', url, localPhoto }));
    commitItems([...keptItems, ...addedItems]);
    for (const { key } of addedItems) enqueueUpload(key);
  }

  function removePhoto(key: string) {
    commitItems(itemsRef.current.filter((upload) => upload.key !== key));
  }

  function movePhoto(key: string, toIndex: number) {
    const movedItem = findItem(key);
    if (!movedItem) return;
    const otherItems = itemsRef.current.filter((upload) => upload !== movedItem);
    commitItems([...otherItems.slice(0, toIndex), movedItem, ...otherItems.slice(toIndex)]);
  }

  function retryFailed() {
    for (const { key } of itemsRef.current.filter((upload) => upload.status === 'failed')) {
      updateItem(key, { status: 'sending', failure: undefined });
      enqueueUpload(key);
    }
  }

  return {
    items,
    maxCount,
    ...summarizeUploads(items),
    addPhotos,
    removePhoto,
    movePhoto,
    retryFailed,
  };
}
