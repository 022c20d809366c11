import { ApiError } from '@cheerline/shared/api';
import type { MediaPurpose } from '@cheerline/shared/rules/media';
import { useMutation } from '@tanstack/react-query';
import { PermissionStatus, useCameraPermissions } from 'expo-camera';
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

/** The picker rejects with a plain error for a file that it cannot read as an image. */
function toImageError(error: Error): ApiError {
  return error instanceof ApiError ? error : new ApiError(415, 'imageUnreadable');
}

/** Picks or takes a photo and resizes it. Camera permission is requested only when the camera is opened. */
export function useImageSelection(purpose: MediaPurpose, onSelect: (image: LocalImage) => void) {
  const [cameraPermission, requestCameraPermission] = useCameraPermissions();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const {
    mutate: selectImage,
    isPending,
    error,
  } = useMutation({
    mutationFn: async (getSource: () => Promise<SourceImage | null>) => {
      const source = await getSource().finally(() => setIsCameraOpen(false));
      return source && resizeImage(source, purpose);
    },
    onSuccess: (image) => {
      if (image) onSelect(image);
    },
  });
  useEffect(() => selectImage(recoverPickedImage), [selectImage]);

  async function openCamera(): Promise<void> {
    setIsCameraOpen((await requestCameraPermission()).granted);
  }

  const isLibraryDenied = isPermissionError(error);
  return {
    isCameraOpen,
    isCameraDenied: cameraPermission?.status === PermissionStatus.DENIED,
    isLibraryDenied,
    isPending,
    error: error && !isLibraryDenied ? toImageError(error) : null,
    selectImage,
    openLibrary: () => selectImage(pickLibraryImage),
    openCamera: () => void openCamera(),
    closeCamera: () => setIsCameraOpen(false),
  };
}
