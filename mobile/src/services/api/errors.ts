import { AxiosError, isAxiosError, isCancel } from 'axios';
import { get, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { i18n } from '../../locales';
import { showToast } from '../showToast';
import type { ErrorResponse } from './generated';

export type ApiError = ErrorResponse & { status: number };

/** Returns the API's error body, or undefined for a timeout, a network error or a proxy's error page. */
export function getApiError(error: unknown): ApiError | undefined {
  if (!isAxiosError<ErrorResponse | undefined>(error) || !error.response?.data?.code) return undefined;
  return { ...error.response.data, status: error.response.status };
}

/** Returns `true` for a 4xx response. After any other `error`, the request may still have taken effect. */
export function isRefusal(error: unknown): boolean {
  const apiError = getApiError(error);
  return apiError !== undefined && apiError.status < 500;
}

/** Returns user-facing text in the current language. */
export function getErrorMessage(error: unknown): string {
  const apiError = getApiError(error);
  if (apiError) return apiError.message;
  if (!isAxiosError(error) || error.response) return i18n.t('app.errors.unexpected');
  return i18n.t(error.code === AxiosError.ETIMEDOUT ? 'app.errors.timeout' : 'app.errors.unreachable');
}

export function showRequestErrorToast(error: unknown): void {
  if (!isCancel(error)) showToast('error', getErrorMessage(error));
}

/**
 * Sets each field error on its form field and shows the rest as toasts.
 * `fieldNames` maps a request body field to a form field that has a different name.
 */
export function showFormErrors<Values extends FieldValues>(
  error: unknown,
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  fieldNames: Record<string, FieldPath<Values>> = {},
): void {
  const fieldErrors = Object.entries(getApiError(error)?.fields ?? {});
  if (fieldErrors.length === 0) showRequestErrorToast(error);
  fieldErrors.forEach(([bodyField, message], index) => {
    const formField = fieldNames[bodyField] ?? (bodyField as FieldPath<Values>);
    if (get(form.getValues(), formField) === undefined) showToast('error', message);
    else form.setError(formField, { type: 'server', message }, { shouldFocus: index === 0 });
  });
}
