import sharp from 'sharp';

/** Returns a sharp pipeline for a single-colour image. */
export function createImage({ width = 60, height = 40, background = 'teal' } = {}) {
  return sharp({ create: { width, height, channels: 4, background }, limitInputPixels: false });
}

export async function uploadFile(server, caller, content, purpose = 'photo') {
  const body = new FormData();
  body.append('file', new Blob([content]), 'a.jpg');
  return server.sendRequest('POST', `/media?purpose=${purpose}`, { caller, body });
}

/** Uploads a generated image and returns its URL. */
export async function uploadImage(server, caller, purpose = 'photo', imageOptions = {}) {
  return (await uploadFile(server, caller, await createImage(imageOptions).jpeg().toBuffer(), purpose)).body
    .url;
}
