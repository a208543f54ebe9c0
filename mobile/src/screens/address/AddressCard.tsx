import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, ButtonsSkeleton, Card, IconRowSkeleton, RadioRow, Text } from '../../components';
import { sizes } from '../../constants/theme';
import type { AddressResponse } from '../../services/api/generated';
import { findLabelPreset, LABEL_ICONS } from './labelPresets';

type AddressCardProps = {
  address: AddressResponse;
  isActive: boolean;
  onSelect: () => void;
  onEdit: () => void;
  onDelete: () => void;
};

export function AddressCardsSkeleton() {
  return [0, 1].map((index) => (
    <Card key={index}>
      <IconRowSkeleton />
      <ButtonsSkeleton count={2} height={sizes.touchTarget} />
    </Card>
  ));
}

export function AddressCard({
  address: { label, text, note },
  isActive,
  onSelect,
  onEdit,
  onDelete,
}: AddressCardProps) {
  const { t } = useTranslation();
  const details = (
    <>
      <Text numberOfLines={3}>{text}</Text>
      {note ? (
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {note}
        </Text>
      ) : null}
    </>
  );
  return (
    <Card>
      <RadioRow
        icon={LABEL_ICONS[findLabelPreset(label)]}
        tone={isActive ? 'warning' : 'neutral'}
        title={label}
        titleLines={2}
        subtitle={details}
        isSelected={isActive}
        onPress={onSelect}
      />
      <ButtonRow>
        <Button
          variant="outline"
          size="small"
          icon="create-outline"
          label={t('address.list.edit')}
          accessibilityLabel={t('address.list.editNamed', { label })}
          onPress={onEdit}
        />
        <Button
          variant="danger"
          size="small"
          icon="trash-outline"
          label={t('address.list.delete')}
          accessibilityLabel={t('address.list.deleteNamed', { label })}
          onPress={onDelete}
        />
      </ButtonRow>
    </Card>
  );
}
