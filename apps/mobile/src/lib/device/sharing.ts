import * as Clipboard from 'expo-clipboard';
import * as Sharing from 'expo-sharing';
import { Platform, Share, type View } from 'react-native';

/** Opens the share sheet with a PNG of `view`. A browser downloads the file instead. */
export async function shareViewAsImage(view: View, fileName: string): Promise<'shared' | 'downloaded'> {
  // The web implementation bundles html2canvas, which most visits never need.
  const { captureRef } = await import('react-native-view-shot');
  if (Platform.OS !== 'web') {
    await Sharing.shareAsync(await captureRef(view, { format: 'png', fileName }), {
      mimeType: 'image/png',
      UTI: 'public.png',
    });
    return 'shared';
  }
  const anchor = document.createElement('a');
  anchor.href = await captureRef(view, { format: 'png', result: 'data-uri' });
  anchor.download = `${fileName}.png`;
  anchor.click();
  return 'downloaded';
}

/** Opens the share sheet with `message` and `url`. A browser copies `url` instead. */
export async function shareLink(url: string, message: string): Promise<'shared' | 'copied'> {
  if (Platform.OS !== 'web') {
    await Share.share({ message: `${message}\n${url}` });
    return 'shared';
  }
  await Clipboard.setStringAsync(url);
  return 'copied';
}
