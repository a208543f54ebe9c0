import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, showSuccessToast, StackHeader } from '../../components';
import { DiscardSheet } from '../../components/forms/DiscardSheet';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/types';
import type { SelectedPlace } from '../../utils/point';
import { countFlowRoutes } from './countFlowRoutes';
import { DetailsStep } from './DetailsStep';
import { PinStep } from './PinStep';
import { useAddressForm } from './useAddressForm';

/** A new address starts at `confirmPin` and a saved one at `details`, from which `movePin` opens. */
type Step = 'confirmPin' | 'details' | 'movePin';

export function AddressFormScreen({ navigation, route: { params } }: ScreenProps<'AddressForm'>) {
  const { t } = useTranslation();
  const [step, setStep] = useState<Step>(params.address ? 'details' : 'confirmPin');
  const { form, place, changePlace, saveAddress, isDirty, isSaving } = useAddressForm(params);
  const guard = useDiscardGuard(isDirty, step === 'movePin' ? () => setStep('details') : undefined);

  function confirmPlace(confirmedPlace: SelectedPlace): void {
    changePlace(confirmedPlace);
    setStep('details');
  }

  function leaveFlow(): void {
    showSuccessToast(t('address.form.saved'));
    guard.allowLeave();
    navigation.pop(countFlowRoutes(navigation.getState().routes));
  }

  const header =
    step === 'details' ? (
      <StackHeader title={t(params.address ? 'address.form.editTitle' : 'address.form.newTitle')} />
    ) : (
      <StackHeader title={t('address.pin.title')} subtitle={t('address.pin.subtitle')} />
    );

  return (
    <Screen header={header}>
      {step === 'details' ? (
        <DetailsStep
          form={form}
          place={place}
          isSaving={isSaving}
          onMovePin={() => setStep('movePin')}
          onSubmit={form.handleSubmit((values) => saveAddress(values, leaveFlow))}
        />
      ) : (
        <PinStep purpose="pickup" initialPlace={place} onConfirm={confirmPlace} />
      )}
      <DiscardSheet guard={guard} />
    </Screen>
  );
}
