import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useActiveAddress } from '../../hooks/useActiveAddress';
import type { AddressParamList } from '../../navigation/groups/address';
import { useSaveAddress } from '../../queries/addresses';
import { showFormErrors } from '../../services/api/errors';
import type { AddressResponse } from '../../services/api/generated';
import type { SelectedPlace } from '../../utils/point';
import { findLabelPreset, LABEL_PRESETS } from './labelPresets';

export type AddressValues = { label: string; text: string; note: string };

function convertToPlace({ text, lat, lng }: AddressResponse): SelectedPlace {
  return { name: text, district: '', lat, lng };
}

export function useAddressForm({ address, place: searchedPlace }: AddressParamList['AddressForm']) {
  const { t } = useTranslation();
  const { addresses, selectAddress } = useActiveAddress();
  const saveMutation = useSaveAddress(address?.id);
  const initialPlace = address ? convertToPlace(address) : searchedPlace;
  const [place, setPlace] = useState(initialPlace);
  const usedPresets = addresses.map(({ label }) => findLabelPreset(label));
  const unusedPreset = LABEL_PRESETS.find((preset) => preset !== 'other' && !usedPresets.includes(preset));
  const form = useForm<AddressValues>({
    defaultValues: {
      label: address?.label ?? (unusedPreset ? t(`address.form.labels.${unusedPreset}`) : ''),
      text: initialPlace.name,
      note: address?.note ?? '',
    },
  });

  /** The text follows the pin only until the user has written their own. */
  function changePlace(newPlace: SelectedPlace): void {
    if (!address && form.getValues('text') === place.name) form.setValue('text', newPlace.name);
    setPlace(newPlace);
  }

  function saveAddress(values: AddressValues, onSaved: () => void): void {
    saveMutation.mutate(
      { ...values, lat: place.lat, lng: place.lng },
      {
        onSuccess({ id }) {
          if (!address) selectAddress(id);
          onSaved();
        },
        onError: (error) => showFormErrors(error, form),
      },
    );
  }

  const isDirty = form.formState.isDirty || place.lat !== initialPlace.lat || place.lng !== initialPlace.lng;
  return { form, place, changePlace, saveAddress, isDirty, isSaving: saveMutation.isPending };
}
