import { useFormat } from '../../hooks/useFormat';
import type { ServiceResponse } from '../../services/api/generated';
import { useOrderText } from '../orders/useOrderText';

export function useServiceText() {
  const { formatDuration, formatRupiah, formatUnit } = useFormat();
  const { formatService } = useOrderText();
  return {
    formatName: ({ kind, isExpress }: ServiceResponse) => formatService({ serviceKind: kind, isExpress }),
    formatUnitPrice: (service: ServiceResponse) => `${formatRupiah(service.unitPrice)}/${formatUnit(service)}`,
    formatTurnaround: ({ turnaroundHours }: { turnaroundHours: number }) => formatDuration(turnaroundHours * 60),
  };
}
