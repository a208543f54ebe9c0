import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton, ListRow } from '../../../components';
import { CoverImage } from '../../../components/partners/CoverImage';
import type { ShopResponse } from '../../../services/api/generated';
import { MediaCard } from './MediaCard';

export function ShopCover({ shop }: { shop: ShopResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MediaCard media={<CoverImage photoUrl={shop.photoUrl} />}>
      <ListRow
        title={shop.name}
        titleVariant="heading"
        titleLines={2}
        subtitleLines={2}
        subtitle={shop.addressText || t('partner.shop.noAddress')}
        trailing={
          <IconButton
            icon="create-outline"
            label={t('partner.shop.editProfile')}
            onPress={() => navigation.navigate('ShopProfile')}
          />
        }
      />
    </MediaCard>
  );
}
