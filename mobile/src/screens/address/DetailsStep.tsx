import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Footer, FormTextField, ListRow, ScrollBody } from '../../components';
import { MapView } from '../../components/map/MapView';
import { spacing } from '../../constants/theme';
import type { SelectedPlace } from '../../utils/point';
import { LabelField } from './LabelField';
import type { AddressValues } from './useAddressForm';

type DetailsStepProps = {
  form: UseFormReturn<AddressValues>;
  place: SelectedPlace;
  isSaving: boolean;
  onMovePin: () => void;
  onSubmit: () => void;
};

export function DetailsStep({ form, place, isSaving, onMovePin, onSubmit }: DetailsStepProps) {
  const { t } = useTranslation();
  return (
    <>
      <ScrollBody>
        <Card padding="none" gap="none" style={styles.card}>
          <View style={styles.map}>
            <MapView accessibilityLabel={t('address.map.pinPreview')} pin={place} isInteractive={false} />
          </View>
          <View style={styles.place}>
            <ListRow
              title={place.name || t('address.pin.unnamed')}
              subtitle={place.district || undefined}
              trailing={<Button variant="link" label={t('address.form.movePin')} onPress={onMovePin} />}
            />
          </View>
        </Card>
        <Card gap="lg">
          <LabelField control={form.control} />
          <FormTextField
            control={form.control}
            name="text"
            rules={{ required: t('common.field.required') }}
            label={t('address.form.text')}
            hint={t('address.form.textHint')}
            autoComplete="street-address"
            autoCapitalize="words"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('note')}
          />
          <FormTextField
            control={form.control}
            name="note"
            label={t('address.form.note')}
            placeholder={t('address.form.notePlaceholder')}
            returnKeyType="done"
          />
        </Card>
      </ScrollBody>
      <Footer>
        <Button label={t('address.form.save')} onPress={onSubmit} isPending={isSaving} requiresConnection />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  map: { height: 148 },
  place: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
