import type { Translator } from '@cheerline/shared/copy';
import escapeHtml from 'escape-html';

export interface LinkPreview {
  title: string;
  description: string;
  /** A path on this server. The app's own image is used when it is null. */
  imageUrl: string | null;
}

/** Preview loaders by web route. Each route has one UUID parameter named `id`. */
export type LinkPreviews = Record<
  `/${string}/:id`,
  (id: string, translator: Translator) => Promise<LinkPreview>
>;

const DEFAULT_IMAGE_URL = '/link-preview.png';

export function createDefaultPreview({ t }: Translator): LinkPreview {
  return { title: t('common.appName'), description: t('auth.heroBody'), imageUrl: null };
}

export function renderPreviewTags(preview: LinkPreview, { t }: Translator, publicUrl: string): string {
  const description = `${preview.description} ${t('common.independenceStatement')}`;
  const properties = {
    'og:site_name': t('common.appName'),
    'og:type': 'website',
    'og:title': preview.title,
    'og:description': description,
    'og:image': publicUrl + (preview.imageUrl ?? DEFAULT_IMAGE_URL),
  };
  return [
    ...Object.entries(properties).map(
      ([name, content]) => `<meta property="${name}" content="${escapeHtml(content)}">`,
    ),
    `<meta name="description" content="${escapeHtml(description)}">`,
    '<meta name="twitter:card" content="summary_large_image">',
  ].join('');
}
