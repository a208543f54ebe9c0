import type { ReactNode } from 'react';

import type { OrderSummary } from '../../../services/api/generated';

export type DetailLayoutProps = {
  order: OrderSummary;
  onRefresh: () => unknown;
  footer: ReactNode;
  children: ReactNode;
};
