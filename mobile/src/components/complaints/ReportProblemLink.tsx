import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { OrderSummary } from '../../services/api/generated';
import { Card } from '../display/Card';
import { ListRow } from '../display/ListRow';

export function ReportProblemLink({ order: { id, allowedActions } }: { order: OrderSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!allowedActions.includes('report_problem')) return null;

  return (
    <Card>
      <ListRow
        icon="flag-outline"
        title={t('complaints.form.title')}
        onPress={() => navigation.navigate('ReportProblem', { orderId: id })}
      />
    </Card>
  );
}
