import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ErrorNotice,
  Footer,
  FooterSkeleton,
  Footnote,
  QueryView,
  Screen,
  ScrollBody,
  showInfoToast,
  StackHeader,
} from '../../../components';
import { DiscardSheet } from '../../../components/forms/DiscardSheet';
import { useWeeklyHours } from '../../../components/partners/useWeeklyHours';
import { useShop, useUpdateShop } from '../../../queries/shop';
import type { DailyHours } from '../../../services/api/generated';
import { DayHoursCard, type TimeRange } from './DayHoursCard';
import { HoursFormSkeleton } from './editorSkeletons';
import { useEditorExit } from './useEditorExit';

function HoursForm({ savedHours }: { savedHours: DailyHours[] }) {
  const { t } = useTranslation();
  const update = useUpdateShop();
  const form = useForm({ defaultValues: { hours: savedHours } });
  const { field } = useController({ control: form.control, name: 'hours' });
  const weekdays = useWeeklyHours(field.value);
  const isUniform = new Set(weekdays.map((day) => day.hoursText)).size === 1;
  const { guard, leaveAfterSave } = useEditorExit(form.formState.isDirty);
  const submitForm = form.handleSubmit((values) => update.mutate(values, { onSuccess: leaveAfterSave }));

  function changeDay(weekday: number, range: TimeRange | null): void {
    const hours = field.value.filter((day) => day.weekday !== weekday);
    if (range) hours.push({ ...range, weekday });
    field.onChange(hours.sort((left, right) => left.weekday - right.weekday));
  }

  function copyToAllDays(range: TimeRange, dayName: string): void {
    field.onChange(weekdays.map(({ weekday }) => ({ ...range, weekday })));
    showInfoToast(t('partner.hours.copied', { day: dayName }));
  }

  return (
    <>
      <ScrollBody>
        <Footnote icon="information-circle-outline" message={t('partner.hours.footnote')} />
        {weekdays.map((day) => (
          <DayHoursCard
            key={day.weekday}
            day={day}
            onChange={(range) => changeDay(day.weekday, range)}
            onCopy={isUniform ? undefined : (range) => copyToAllDays(range, day.name)}
          />
        ))}
      </ScrollBody>
      <Footer>
        <ErrorNotice error={update.error} />
        <Button label={t('partner.hours.save')} onPress={submitForm} isPending={update.isPending} requiresConnection />
      </Footer>
      <DiscardSheet guard={guard} />
    </>
  );
}

export function ShopHoursScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('partner.hours.title')} />}>
      <QueryView query={useShop()} skeleton={<HoursFormSkeleton />} footerSkeleton={<FooterSkeleton />}>
        {(shop) => <HoursForm savedHours={shop.hours} />}
      </QueryView>
    </Screen>
  );
}
