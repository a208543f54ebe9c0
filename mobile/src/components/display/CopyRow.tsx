import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { Button } from '../buttons/Button';
import { showSuccessToast } from '../feedback/toast';
import { Column, Row } from '../primitives/Flex';
import { Text } from '../primitives/Text';

type CopyRowProps = {
  label: string;
  value: string;
  /** Written to the clipboard instead of the formatted `value`. */
  copyValue?: string;
};

export function CopyRow({ label, value, copyValue = value }: CopyRowProps) {
  const { t } = useTranslation();

  async function copyToClipboard(): Promise<void> {
    await Clipboard.setStringAsync(copyValue);
    showSuccessToast(t('common.clipboard.copied', { label }));
  }

  return (
    <Row>
      <Column flex={1}>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Text variant="strong" selectable>
          {value}
        </Text>
      </Column>
      <Button
        variant="link"
        icon="copy-outline"
        label={t('common.clipboard.copy')}
        accessibilityLabel={t('common.clipboard.copyLabel', { label })}
        onPress={copyToClipboard}
      />
    </Row>
  );
}
