import { useTranslation } from 'react-i18next';

import { showErrorToast, SwitchRow } from '../../components';
import { isAllDay, useWeeklyHours } from '../../components/partners/useWeeklyHours';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useUpdateShop } from '../../queries/shop';
import type { ShopResponse } from '../../services/api/generated';

export function OpenSwitch({ shop }: { shop: ShopResponse }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const update = useUpdateShop();
  const today = useWeeklyHours(shop.hours).find((day) => day.isToday);
  const isOpen = update.isPending ? Boolean(update.variables.isOpen) : shop.isOpen;

  function describeState(): string {
    if (!isOnline) return t('partner.openSwitch.offline');
    if (!isOpen) return t('partner.openSwitch.paused');
    if (!shop.checklist.isComplete) return t('partner.openSwitch.incomplete');
    if (!today?.hours) return t('partner.openSwitch.closedToday');
    return isAllDay(today.hours)
      ? t('partner.openSwitch.allDay')
      : t('partner.openSwitch.today', { hours: today.hoursText });
  }

  return (
    <SwitchRow
      isOnHeader
      title={t('partner.openSwitch.title')}
      subtitle={describeState()}
      value={isOpen}
      isDisabled={!isOnline}
      onValueChange={(value) => update.mutate({ isOpen: value }, { onError: (error) => showErrorToast(error) })}
    />
  );
}
