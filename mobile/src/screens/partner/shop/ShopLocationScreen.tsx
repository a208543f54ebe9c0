import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ButtonRow,
  Card,
  Footer,
  FooterSkeleton,
  FormTextField,
  QueryView,
  Screen,
  ScrollBody,
  StackHeader,
} from '../../../components';
import { DiscardSheet } from '../../../components/forms/DiscardSheet';
import { MapView } from '../../../components/map/MapView';
import { PlaceSearch } from '../../../components/map/PlaceSearch';
import { useShop, useUpdateShop } from '../../../queries/shop';
import { showFormErrors } from '../../../services/api/errors';
import type { ShopResponse } from '../../../services/api/generated';
import type { SelectedPlace } from '../../../utils/point';
import { PinStep } from '../../address/PinStep';
import { LocationFormSkeleton } from './editorSkeletons';
import { MediaCard } from './MediaCard';
import { useEditorExit } from './useEditorExit';

type Step = { name: 'search'; place?: SelectedPlace } | { name: 'pin' | 'details'; place: SelectedPlace };

function getFirstStep({ lat, lng, addressText }: ShopResponse): Step {
  if (lat === null || lng === null) return { name: 'search' };
  return { name: 'details', place: { lat, lng, name: addressText, district: '' } };
}

/** Returns undefined when going back leaves the screen. */
function getPreviousStep(step: Step, confirmedPlace: SelectedPlace | undefined): Step | undefined {
  if (step.name === 'details') return undefined;
  if (confirmedPlace) return { name: 'details', place: confirmedPlace };
  return step.name === 'pin' ? { name: 'search' } : undefined;
}

function LocationSteps({ shop }: { shop: ShopResponse }) {
  const { t } = useTranslation();
  const update = useUpdateShop();
  const [step, setStep] = useState(() => getFirstStep(shop));
  const [confirmedPlace, setConfirmedPlace] = useState(step.place);
  const form = useForm({ defaultValues: { addressText: shop.addressText } });
  const hasMoved = step.place !== undefined && (step.place.lat !== shop.lat || step.place.lng !== shop.lng);
  const previousStep = getPreviousStep(step, confirmedPlace);
  const { guard, leaveAfterSave } = useEditorExit(
    form.formState.isDirty || hasMoved,
    previousStep ? () => setStep(previousStep) : undefined,
  );

  /** A searched place replaces the address text; a moved pin keeps it. */
  function confirmPlace(place: SelectedPlace): void {
    if (step.place && step.place !== confirmedPlace) {
      form.setValue('addressText', [step.place.name, step.place.district].filter(Boolean).join(', '));
    }
    setConfirmedPlace(place);
    setStep({ name: 'details', place });
  }

  const submitForm = form.handleSubmit(({ addressText }) =>
    update.mutate(
      { addressText, lat: step.place?.lat, lng: step.place?.lng },
      { onSuccess: leaveAfterSave, onError: (error) => showFormErrors(error, form, { lat: 'addressText' }) },
    ),
  );

  return (
    <>
      {step.name === 'search' && (
        <PlaceSearch near={step.place} onSelect={(place) => setStep({ name: 'pin', place })} />
      )}
      {step.name === 'pin' && <PinStep purpose="shop" initialPlace={step.place} onConfirm={confirmPlace} />}
      {step.name === 'details' && (
        <>
          <ScrollBody>
            <MediaCard
              media={<MapView accessibilityLabel={t('partner.location.map')} pin={step.place} isInteractive={false} />}
            >
              <ButtonRow>
                <Button
                  variant="outline"
                  size="small"
                  label={t('address.form.movePin')}
                  onPress={() => setStep({ ...step, name: 'pin' })}
                />
                <Button
                  variant="outline"
                  size="small"
                  label={t('partner.location.search')}
                  onPress={() => setStep({ ...step, name: 'search' })}
                />
              </ButtonRow>
            </MediaCard>
            <Card>
              <FormTextField
                control={form.control}
                name="addressText"
                rules={{ required: t('common.field.required') }}
                label={t('partner.location.address')}
                hint={t('partner.location.addressHint')}
                autoComplete="street-address"
                autoCapitalize="words"
                returnKeyType="done"
                onSubmitEditing={submitForm}
              />
            </Card>
          </ScrollBody>
          <Footer>
            <Button
              label={t('partner.location.save')}
              onPress={submitForm}
              isPending={update.isPending}
              requiresConnection
            />
          </Footer>
        </>
      )}
      <DiscardSheet guard={guard} />
    </>
  );
}

export function ShopLocationScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('partner.location.editorTitle')} />}>
      <QueryView query={useShop()} skeleton={<LocationFormSkeleton />} footerSkeleton={<FooterSkeleton />}>
        {(shop) => <LocationSteps shop={shop} />}
      </QueryView>
    </Screen>
  );
}
