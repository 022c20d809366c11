import { ApiError } from '@cheerline/shared/api';
import type { ErrorDescriptor } from '@cheerline/shared/api/field-errors';
import { isErrorCode } from '@cheerline/shared/copy/catalog';
import { getCurrentTranslator } from '../stores/language';
import { showToast } from '../stores/toast';

export function translateErrorDescriptor({ code, ...values }: ErrorDescriptor): string {
  const { t } = getCurrentTranslator();
  if (isErrorCode(code)) return t(`errors.${code}`, values);
  // A newer server can send a code that this build does not know, together with its own message.
  return typeof values.message === 'string' ? values.message : t('errors.valueInvalid');
}

export function getErrorMessage(error: unknown): string {
  return translateErrorDescriptor(
    error instanceof ApiError ? { ...error.details, code: error.code } : { code: 'internalError' },
  );
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error));
}
