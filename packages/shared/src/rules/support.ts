export const MAX_INQUIRY_IMAGES = 3;
export const MAX_INQUIRY_LENGTH = 2000;
export const MAX_NOTICE_TITLE_LENGTH = 80;
export const MAX_NOTICE_BODY_LENGTH = 4000;
