import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Footer,
  FooterSkeleton,
  FormTextField,
  QueryView,
  Screen,
  ScrollBody,
  StackHeader,
} from '../../../components';
import { CoverImage } from '../../../components/partners/CoverImage';
import { DiscardSheet } from '../../../components/forms/DiscardSheet';
import { PhotoField } from '../../../components/photos/PhotoField';
import { useShop, useUpdateShop } from '../../../queries/shop';
import { showFormErrors } from '../../../services/api/errors';
import type { ShopResponse } from '../../../services/api/generated';
import { ProfileFormSkeleton } from './editorSkeletons';
import { MediaCard } from './MediaCard';
import { useEditorExit } from './useEditorExit';

function ProfileForm({ shop }: { shop: ShopResponse }) {
  const { t } = useTranslation();
  const update = useUpdateShop();
  const form = useForm({ defaultValues: { name: shop.name, photoUrl: shop.photoUrl } });
  const photo = useController({ control: form.control, name: 'photoUrl' });
  const [isUploading, setIsUploading] = useState(false);
  const { guard, leaveAfterSave } = useEditorExit(form.formState.isDirty || isUploading);
  const submitForm = form.handleSubmit((values) =>
    update.mutate(values, { onSuccess: leaveAfterSave, onError: (error) => showFormErrors(error, form) }),
  );

  return (
    <>
      <ScrollBody>
        <Card>
          <FormTextField
            control={form.control}
            name="name"
            rules={{ required: t('common.field.required') }}
            label={t('partner.profile.name')}
            icon="storefront-outline"
            autoCapitalize="words"
            returnKeyType="done"
          />
        </Card>
        <MediaCard media={<CoverImage photoUrl={photo.field.value} />}>
          <PhotoField
            label={t('partner.profile.photo')}
            hint={t('partner.profile.photoHint')}
            value={photo.field.value}
            onChange={photo.field.onChange}
            onPendingChange={setIsUploading}
            error={photo.fieldState.error?.message}
            hasThumbnail={false}
          />
        </MediaCard>
      </ScrollBody>
      <Footer>
        <Button
          label={t('common.save')}
          onPress={submitForm}
          isPending={update.isPending}
          disabledReason={isUploading ? t('photos.uploadPending') : null}
          requiresConnection
        />
      </Footer>
      <DiscardSheet guard={guard} />
    </>
  );
}

export function ShopProfileScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('partner.profile.title')} />}>
      <QueryView query={useShop()} skeleton={<ProfileFormSkeleton />} footerSkeleton={<FooterSkeleton />}>
        {(shop) => <ProfileForm shop={shop} />}
      </QueryView>
    </Screen>
  );
}
