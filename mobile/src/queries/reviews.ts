import { useInfiniteQuery } from '@tanstack/react-query';

import { listPartnerReviews } from '../services/api/generated';
import { listPartnerReviewsQueryKey } from '../services/api/generated/@tanstack/react-query.gen';
import { createCursorQueryOptions } from './cursorQuery';

export function usePartnerReviews(id: string) {
  return useInfiniteQuery(
    createCursorQueryOptions(listPartnerReviewsQueryKey({ path: { id } }), ({ cursor, signal }) =>
      listPartnerReviews({ path: { id }, query: { cursor }, signal }),
    ),
  );
}
