import type { CopyKey } from '@cheerline/shared/copy';
import { router, type Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useCopy } from '@/hooks/app/useCopy';
import { RowGroup } from './Card';
import { MenuRow } from './MenuRow';
import { Section } from './Section';

export interface MenuLink {
  icon: LucideIcon;
  titleKey: CopyKey;
  descriptionKey?: CopyKey;
  href: Href;
  trailing?: ReactNode;
}

/** A titled group of rows that each open a route. */
export function LinkSection({ title, links }: { title: string; links: MenuLink[] }) {
  const { t } = useCopy();
  return (
    <Section title={title}>
      <RowGroup>
        {links.map(({ icon, titleKey, descriptionKey, href, trailing }) => (
          <MenuRow
            key={titleKey}
            icon={icon}
            title={t(titleKey)}
            description={descriptionKey && t(descriptionKey)}
            trailing={trailing}
            onPress={() => router.push(href)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
