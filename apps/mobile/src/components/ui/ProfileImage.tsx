import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { resolveServerUrl } from '@/lib/api/server-url';
import { monogramColors, radii } from '@/theme';
import { AppText } from './AppText';
import { buildMonogram } from './monogram';

interface ProfileImageProps {
  /** An artist or a fan. `id` is a UUID, which selects the monogram's colour. */
  subject: { id: string; name: string; imageUrl: string | null };
  size?: number;
}

export function ProfileImage({ subject, size = 40 }: ProfileImageProps) {
  const backgroundColor = monogramColors[parseInt(subject.id.slice(0, 8), 16) % monogramColors.length];
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <AppText
        variant="strong"
        color="onDark"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size }}
      >
        {buildMonogram(subject.name)}
      </AppText>
      {subject.imageUrl !== null && (
        <Image
          alt=""
          source={resolveServerUrl(subject.imageUrl)}
          recyclingKey={subject.id}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radii.full, overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
});
