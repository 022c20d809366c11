import type { LegalDocumentName } from '@cheerline/shared/api/endpoints/policy';
import { useQuery } from '@tanstack/react-query';
import { useCopy } from '@/hooks/app/useCopy';
import { queries } from '@/lib/api/client';
import { Badge } from '../ui/Badge';
import { BackHeader } from '../ui/Headers';
import { CardPlaceholder } from '../ui/Placeholders';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { OperatorSection } from './OperatorSection';
import { RuleSection } from './RuleSection';

/** The text comes from the server, so an older app build still shows the version that it asks fans to accept. */
export function LegalDocumentScreen({ name }: { name: LegalDocumentName }) {
  const { t, language } = useCopy();
  const documentQuery = useQuery(queries.policy.getDocument(name));
  const versionBadge = documentQuery.data && (
    <Badge label={t('policy.documentVersion', documentQuery.data)} />
  );

  return (
    <Screen header={<BackHeader title={t(`policy.${name}Title`)} trailing={versionBadge} />}>
      <QueryView query={documentQuery} placeholder={<CardPlaceholder bodyHeight={320} />}>
        {({ sections, operator }) => (
          <>
            {sections.map(({ title, paragraphs }) => (
              <RuleSection
                key={title.en}
                title={title[language]}
                rules={paragraphs.map((paragraph) => paragraph[language])}
              />
            ))}
            <OperatorSection operator={operator} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
