import type { MediaPurpose } from '@cheerline/shared/rules/media';
import { useMutation } from '@tanstack/react-query';
import { Camera } from 'expo-camera';
import { useEffect, useState } from 'react';
import {
  pickLibraryImage,
  recoverPickedImage,
  resizeImage,
  type LocalImage,
  type SourceImage,
} from '@/lib/device/images';

function isPermissionError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && String(error.code).includes('PERMISSION');
}

/** Picks or takes a photo and resizes it. Camera permission is requested only when the camera is opened. */
export function useImageSelection(purpose: MediaPurpose, onSelect: (image: LocalImage) => void) {
  const [cameraState, setCameraState] = useState<'closed' | 'open' | 'denied'>('closed');
  const {
    mutate: selectImage,
    isPending,
    error,
  } = useMutation({
    mutationFn: async (getSource: () => Promise<SourceImage | null>) => {
      const source = await getSource().finally(() => setCameraState('closed'));
      return source && resizeImage(source, purpose);
    },
    onSuccess: (image) => {
      if (image) onSelect(image);
    },
  });
  useEffect(() => selectImage(recoverPickedImage), [selectImage]);

  async function openCamera(): Promise<void> {
    const { granted } = await Camera.requestCameraPermissionsAsync();
    setCameraState(granted ? 'open' : 'denied');
  }

  const isLibraryDenied = isPermissionError(error);
  return {
    cameraState,
    isLibraryDenied,
    isPending,
    error: isLibraryDenied ? null : error,
    selectImage,
    openLibrary: () => selectImage(pickLibraryImage),
    openCamera: () => void openCamera(),
    closeCamera: () => setCameraState('closed'),
  };
}
