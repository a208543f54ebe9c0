import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Sheet, type IconName } from '../../../components';
import { ActionRow } from '../../../components/display/ActionRow';
import type { OrderSummary } from '../../../services/api/generated';
import type { JobSheetProps, ProblemAction } from './sheetProps';

const PROBLEMS: { action: ProblemAction; icon: IconName }[] = [
  { action: 'cancel', icon: 'person-remove-outline' },
  { action: 'return_unpaid', icon: 'arrow-undo-outline' },
  { action: 'record_failed_delivery', icon: 'home-outline' },
  { action: 'release', icon: 'swap-horizontal-outline' },
];

/** Tells whether waiting at the door leads to `action`, which is then listed as disabled so that it can be found. */
function isAllowedAfterWait(action: ProblemAction, { status, arrivedAt, courierWaitsUntil }: OrderSummary): boolean {
  if (action === 'cancel') return status === 'courier_assigned' && (!arrivedAt || courierWaitsUntil !== null);
  return action === 'return_unpaid' && status === 'picked_up' && courierWaitsUntil !== null;
}

export function ProblemMenuSheet({ order, onOpenSheet, onClose }: JobSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openReportForm(): void {
    onClose();
    navigation.navigate('ReportProblem', { orderId: order.id });
  }

  return (
    <Sheet isVisible title={t('courier.problems.title')} onClose={onClose}>
      {PROBLEMS.map(({ action, icon }) => {
        const isAllowed = order.allowedActions.includes(action);
        if (!isAllowed && !isAllowedAfterWait(action, order)) return null;
        return (
          <ActionRow
            key={action}
            icon={icon}
            title={t(`courier.problems.${action}.title`)}
            subtitle={t(`courier.problems.${action}.hint`)}
            onPress={() => onOpenSheet(action)}
            disabledReason={isAllowed ? null : t('courier.problems.afterWait')}
          />
        );
      })}
      <ActionRow
        icon="flag-outline"
        title={t('courier.problems.report_problem.title')}
        subtitle={t('courier.problems.report_problem.hint')}
        onPress={openReportForm}
      />
    </Sheet>
  );
}
