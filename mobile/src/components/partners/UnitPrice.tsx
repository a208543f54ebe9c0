import { useFormat } from '../../hooks/useFormat';
import type { ServiceResponse } from '../../services/api/generated';
import { Text } from '../primitives/Text';

export function UnitPrice({ service }: { service: Pick<ServiceResponse, 'kind' | 'unit' | 'unitPrice'> }) {
  const { formatRupiah, formatUnit } = useFormat();
  return (
    <Text variant="bodyStrong">
      {formatRupiah(service.unitPrice)}
      <Text variant="caption" color="textMuted">
        /{formatUnit(service)}
      </Text>
    </Text>
  );
}
