import type { Campaign } from '@cheerline/shared/api/endpoints/campaign-schemas';
import { PORTRAIT_DESIGN_SIZE } from '@cheerline/shared/rules/campaigns';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import ImageOff from 'lucide-react-native/icons/image-off';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Type from 'lucide-react-native/icons/type';
import { StyleSheet, View } from 'react-native';
import { useCopy } from '@/hooks/app/useCopy';
import { cardGradient, colors, spacing } from '@/theme';
import { MediaImage } from '../media/MediaImage';
import { AppText } from '../ui/AppText';

const PORTRAIT_ASPECT_RATIO = PORTRAIT_DESIGN_SIZE.width / PORTRAIT_DESIGN_SIZE.height;
/** A narrower or wider design is letterboxed, so that it can't distort the layout. */
const MAX_FRAME_ASPECT_RATIO = 4;

interface AdDesignProps {
  campaign: Campaign;
  /** A thumbnail sits on a light card and has no text. The full size sits on a dark one. */
  isThumbnail?: boolean;
  /** An image on the device, shown in place of `campaign.designUrl` before it is uploaded. */
  localUri?: string;
}

export function EmptyBoard({ isThumbnail, isWithdrawn }: { isThumbnail?: boolean; isWithdrawn?: boolean }) {
  const { t } = useCopy();
  const Icon = isWithdrawn ? ImageOff : Megaphone;
  return (
    <View style={[styles.frame, styles.centered, isThumbnail ? styles.lightBoard : styles.darkBoard]}>
      <Icon size={isThumbnail ? 20 : 28} color={isThumbnail ? colors.accent : colors.accentOnDark} />
      {!isThumbnail && (
        <AppText variant="caption" color="quietOnDark" align="center" maxFontSizeMultiplier={1.2}>
          {t(isWithdrawn ? 'campaigns.designWithdrawnSummary' : 'campaigns.designPending')}
        </AppText>
      )}
    </View>
  );
}

function TextPoster({ campaign, isThumbnail }: AdDesignProps) {
  const { t } = useCopy();
  return (
    <LinearGradient
      colors={cardGradient}
      style={[styles.frame, isThumbnail ? styles.centered : styles.poster]}
    >
      {isThumbnail ? (
        <View>
          <Type size={20} color={colors.onDark} />
        </View>
      ) : (
        <>
          <AppText variant="strong" color="onDark" numberOfLines={4} allowFontScaling={false}>
            {campaign.artist.name}
          </AppText>
          <AppText variant="caption" color="onDark" allowFontScaling={false}>
            {t('campaigns.fanAdLine')}
          </AppText>
        </>
      )}
    </LinearGradient>
  );
}

/** Fills its parent's width and never crops. */
export function AdDesign({ campaign, isThumbnail, localUri }: AdDesignProps) {
  const { t } = useCopy();
  const aspectRatio = Math.min(
    Math.max(campaign.designAspectRatio ?? 0, PORTRAIT_ASPECT_RATIO),
    MAX_FRAME_ASPECT_RATIO,
  );
  const alt = t('campaigns.designAlt', campaign.artist);
  const imageProps = { alt, accessibilityLabel: alt, style: [styles.frame, { aspectRatio }] };

  if (localUri !== undefined) return <Image {...imageProps} contentFit="contain" source={localUri} />;
  if (campaign.designUrl !== null)
    return (
      <MediaImage {...imageProps} contentFit="contain" url={campaign.designUrl} isThumbnail={isThumbnail} />
    );
  if (campaign.rightsBasis === 'textOnly')
    return <TextPoster campaign={campaign} isThumbnail={isThumbnail} />;
  return <EmptyBoard isThumbnail={isThumbnail} isWithdrawn={campaign.isDesignWithdrawn} />;
}

export function hasLandscapeDesign({ designAspectRatio }: Campaign): boolean {
  return designAspectRatio !== null && designAspectRatio >= 1;
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: PORTRAIT_ASPECT_RATIO, overflow: 'hidden', borderRadius: spacing.sm },
  centered: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.sm },
  lightBoard: { backgroundColor: colors.accentTint, borderWidth: 1, borderColor: colors.accentBorder },
  darkBoard: { backgroundColor: colors.darkRaised },
  poster: { justifyContent: 'space-between', padding: spacing.sm },
});
