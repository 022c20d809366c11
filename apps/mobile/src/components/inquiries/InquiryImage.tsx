import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii } from '@/theme';
import { MediaImage } from '../media/MediaImage';

/** A phone screenshot fits; anything taller is letterboxed. */
const MIN_ASPECT_RATIO = 0.45;

/** Takes the full width at the image's own aspect ratio, so that text in a screenshot stays legible. */
export function InquiryImage({ url, alt }: { url: string; alt: string }) {
  const [aspectRatio, setAspectRatio] = useState(1);
  return (
    <MediaImage
      url={url}
      alt={alt}
      isPrivate
      contentFit="contain"
      onLoad={({ source }) => setAspectRatio(Math.max(source.width / source.height, MIN_ASPECT_RATIO))}
      style={[styles.image, { aspectRatio }]}
    />
  );
}

const styles = StyleSheet.create({
  image: { borderRadius: radii.control, backgroundColor: colors.neutralTint },
});
