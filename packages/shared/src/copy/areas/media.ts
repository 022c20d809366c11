import type { Messages } from '../language';

export const mediaCopy = {
  choosePhoto: { en: 'Choose photo', ko: '사진 선택' },
  takePhoto: { en: 'Take photo', ko: '사진 촬영' },
  shutter: { en: 'Capture', ko: '촬영' },
  switchCamera: { en: 'Switch camera', ko: '카메라 전환' },
  removePhoto: { en: 'Remove photo', ko: '사진 빼기' },
  selectedPhoto: { en: 'Selected photo', ko: '선택한 사진' },
  openSettings: { en: 'Open settings', ko: '설정 열기' },
  cameraDenied: {
    en: 'Camera access is off. Cheerline needs it only to take the photo you want to add. Everything else works without it.',
    ko: '카메라 권한이 꺼져 있어요. 올릴 사진을 찍을 때만 필요하고, 다른 기능은 권한 없이도 쓸 수 있어요.',
  },
  libraryDenied: {
    en: 'Photo access is off. Cheerline needs it only to read the photo you choose. Everything else works without it.',
    ko: '사진 권한이 꺼져 있어요. 선택한 사진을 불러올 때만 필요하고, 다른 기능은 권한 없이도 쓸 수 있어요.',
  },
  browserSettingsHint: {
    en: 'Select the icon left of the address bar, allow this site in its permissions, then try again.',
    ko: '주소창 왼쪽 아이콘을 눌러 이 사이트의 권한을 허용한 뒤 다시 시도해 주세요.',
  },
  cameraUnavailable: {
    en: "The camera couldn't start. You can choose a photo instead.",
    ko: '카메라를 열 수 없어요. 대신 사진을 선택해 주세요.',
  },
} satisfies Messages;

export const mediaErrors = {
  imageRequired: { en: 'Add a photo.', ko: '사진을 추가해 주세요.' },
  imageTooLarge: {
    en: 'An image can be at most {{maxMegabytes}} MB.',
    ko: '이미지는 {{maxMegabytes}}MB까지 올릴 수 있어요.',
  },
  imageTooManyPixels: {
    en: 'An image can have at most {{maxMegapixels}} megapixels.',
    ko: '이미지는 {{maxMegapixels}}메가픽셀까지 올릴 수 있어요.',
  },
  imageHeic: {
    en: "HEIC images aren't supported. Save the photo as JPEG and try again.",
    ko: 'HEIC 이미지는 지원하지 않아요. JPEG로 저장한 뒤 다시 시도해 주세요.',
  },
  imageUnreadable: {
    en: "That file can't be read as an image. Use a JPEG, PNG, WebP or GIF.",
    ko: '이미지를 읽을 수 없어요. JPEG, PNG, WebP, GIF 파일을 사용해 주세요.',
  },
  tooManyUploads: {
    en: 'You can upload {{limit}} images a day. Try again after midnight KST.',
    ko: '이미지는 하루 {{limit}}장까지 올릴 수 있어요. 자정(한국 시간) 이후에 다시 시도해 주세요.',
  },
  uploadNotFound: {
    en: "That image isn't one of your uploads for this form. Please add it again.",
    ko: '이 양식에 직접 올린 이미지가 아니에요. 다시 추가해 주세요.',
  },
} satisfies Messages;
