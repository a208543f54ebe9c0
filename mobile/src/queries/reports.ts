import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { useAdapters } from '../services/adapters/AdaptersContext';
import { exportTransactions, listAuditEntries, type AuditAction } from '../services/api/generated';
import {
  getReconciliationOptions,
  getReportSummaryOptions,
  listAuditEntriesQueryKey,
} from '../services/api/generated/@tanstack/react-query.gen';
import { createCursorQueryOptions } from './cursorQuery';

/** Reconciliation and the export read whole tables, which can exceed the default request timeout. */
const BULK_READ_TIMEOUT_MS = 120_000;
const BYTE_ORDER_MARK = '\uFEFF';

export function useReportSummary(dayCount: number, isEnabled: boolean) {
  return useQuery({ ...getReportSummaryOptions({ query: { dayCount } }), enabled: isEnabled });
}

export function useReconciliation(isEnabled: boolean) {
  return useQuery({ ...getReconciliationOptions({ timeout: BULK_READ_TIMEOUT_MS }), enabled: isEnabled });
}

export function useAuditLog(action: AuditAction[] | undefined) {
  return useInfiniteQuery({
    ...createCursorQueryOptions(listAuditEntriesQueryKey({ query: { action } }), ({ cursor, signal }) =>
      listAuditEntries({ query: { action, cursor }, signal }),
    ),
    gcTime: 0,
  });
}

export function useExportTransactions() {
  const { shareTextFile } = useAdapters();
  return useMutation({
    async mutationFn(query: { startDate: string; endDate: string }) {
      const { data } = await exportTransactions({ query, timeout: BULK_READ_TIMEOUT_MS });
      await shareTextFile({
        fileName: `lipat-transactions-${query.startDate}-${query.endDate}.csv`,
        mimeType: 'text/csv',
        // Decoding the response as text can drop the byte order mark, which Excel needs to read UTF-8.
        text: data.startsWith(BYTE_ORDER_MARK) ? data : BYTE_ORDER_MARK + data,
      });
    },
  });
}
