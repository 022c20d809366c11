import { endpoints } from '@cheerline/shared/api';
import type {
  RightsRequestInput,
  RightsSubject,
  RightsSubjectKey,
} from '@cheerline/shared/api/endpoints/rights';
import { REQUESTER_ROLES, RIGHTS_REMEDIES } from '@cheerline/shared/rules/rights';
import { useState } from 'react';
import { useCopy } from '@/hooks/app/useCopy';
import { useApiForm } from '@/hooks/forms/useApiForm';
import { api } from '@/lib/api/client';
import { Callout } from '../ui/Callout';
import { RadioField } from '../ui/ChoiceFields';
import { DiscardGuard } from '../ui/DiscardGuard';
import { EmailField, InputField } from '../ui/InputField';
import { Column } from '../ui/Layout';
import { SubmitButton } from '../ui/SubmitButton';
import { RightsCodeForm } from './RightsCodeForm';
import { RightsReceipt } from './RightsReceipt';
import { SubjectCard } from './SubjectCard';

/** These have scrolled out of view by the time the submit button is reached. */
const UPPER_FIELD_NAMES = ['requesterRole', 'requesterName', 'remedy'] as const;

/** Collects the request, confirms its address with a code, then shows the reference. */
export function RightsRequestForm({
  subjectKey,
  subject,
}: {
  subjectKey: RightsSubjectKey;
  subject: RightsSubject;
}) {
  const { t } = useCopy();
  const [draft, setDraft] = useState<RightsRequestInput | null>(null);
  const [isEditing, setIsEditing] = useState(true);
  const [reference, setReference] = useState<string | null>(null);
  const form = useApiForm({
    schema: endpoints.fileRightsRequest.body.omit({ code: true }),
    initialValues: {
      ...subjectKey,
      requesterRole: '',
      requesterName: '',
      remedy: '',
      explanation: '',
      email: '',
    },
    onSubmit: async (request) => {
      // An edit that keeps the address can use the code that was already sent.
      if (request.email !== draft?.email) await api.requestRightsCode({ body: { email: request.email } });
      setDraft(request);
      setIsEditing(false);
    },
  });
  if (draft && reference !== null) return <RightsReceipt reference={reference} email={draft.email} />;

  return (
    <Column gap="lg">
      {draft && !isEditing ? (
        <RightsCodeForm request={draft} onEdit={() => setIsEditing(true)} onFiled={setReference} />
      ) : (
        <>
          <SubjectCard subject={subject} />
          <RadioField
            {...form.bindField('requesterRole')}
            label={t('rights.roleLabel')}
            options={REQUESTER_ROLES.map((value) => ({ value, label: t(`rights.${value}Role`) }))}
          />
          <InputField
            {...form.bindField('requesterName')}
            label={t('rights.nameLabel')}
            autoComplete="name"
          />
          <RadioField
            {...form.bindField('remedy')}
            label={t('rights.remedyLabel')}
            options={RIGHTS_REMEDIES.map((value) => ({ value, label: t(`rights.${value}Remedy`) }))}
          />
          <InputField
            {...form.bindField('explanation')}
            label={t('rights.explanationLabel')}
            hint={t(
              subject.subjectType === 'board' ? 'rights.boardExplanationHint' : 'rights.explanationHint',
            )}
            multiline
          />
          <EmailField
            {...form.bindField('email')}
            label={t('auth.emailLabel')}
            hint={t('rights.emailHint')}
          />
          {UPPER_FIELD_NAMES.some((name) => form.bindField(name).error) && (
            <Callout tone="error" message={t('rights.formIncomplete')} />
          )}
          <SubmitButton form={form} label={t(draft ? 'auth.continue' : 'rights.sendCode')} />
          <Callout message={t('rights.intro')} />
        </>
      )}
      <DiscardGuard form={{ ...form, isDirty: form.isDirty || draft !== null }} />
    </Column>
  );
}
