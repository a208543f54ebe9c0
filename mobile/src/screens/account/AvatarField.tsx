import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Button, Column, Notice, Row } from '../../components';
import { PhotoSourceSheet } from '../../components/photos/PhotoSourceSheet';
import { UploadPreview } from '../../components/photos/UploadPreview';
import { radii } from '../../constants/theme';
import { usePhotoUpload } from '../../hooks/usePhotoUpload';

const AVATAR_SIZE = 96;

type AvatarFieldProps = {
  name: string;
  value: string | null;
  onChange: (url: string | null) => void;
  onPendingChange: (isPending: boolean) => void;
};

export function AvatarField({ name, value, onChange, onPendingChange }: AvatarFieldProps) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { uploads, replaceUploads, retryUpload, removeUpload } = usePhotoUpload(onChange, onPendingChange);
  const [upload] = uploads;

  return (
    <Column>
      <View style={styles.avatar}>
        {upload ? (
          <UploadPreview upload={upload} width={AVATAR_SIZE} height={AVATAR_SIZE} />
        ) : (
          <Avatar name={name} photoUrl={value} size={AVATAR_SIZE} />
        )}
      </View>
      <Row gap="lg" justify="center" isWrapping>
        <Button
          variant="link"
          icon="camera-outline"
          label={t(value ? 'account.edit.changePhoto' : 'account.edit.addPhoto')}
          onPress={() => setIsSheetVisible(true)}
        />
        {upload || value ? (
          <Button
            variant="link"
            icon="trash-outline"
            label={t('account.edit.removePhoto')}
            onPress={() => (upload ? removeUpload(upload) : onChange(null))}
          />
        ) : null}
      </Row>
      {upload?.errorMessage ? (
        <Notice
          tone="danger"
          message={upload.errorMessage}
          action={{ label: t('common.retry'), onPress: () => retryUpload(upload) }}
        />
      ) : null}
      <PhotoSourceSheet
        isVisible={isSheetVisible}
        title={t('account.edit.photo')}
        facing="front"
        onSelect={replaceUploads}
        onClose={() => setIsSheetVisible(false)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ avatar: { alignSelf: 'center', borderRadius: radii.full, overflow: 'hidden' } });
