import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { Button } from '../buttons/Button';
import { showSuccessToast } from '../feedback/toast';
import { Column, Row } from '../primitives/Flex';
import { useFontScale } from '../primitives/FontScaleLimit';
import { Text } from '../primitives/Text';

/** The button wraps below `value` when that would be narrower than this at a font scale of 1. */
const MIN_VALUE_WIDTH = 140;

type CopyRowProps = {
  label: string;
  value: string;
  /** Written to the clipboard instead of the formatted `value`. */
  copyValue?: string;
};

export function CopyRow({ label, value, copyValue = value }: CopyRowProps) {
  const { t } = useTranslation();
  const fontScale = useFontScale();

  async function copyToClipboard(): Promise<void> {
    await Clipboard.setStringAsync(copyValue);
    showSuccessToast(t('common.clipboard.copied', { label }));
  }

  return (
    <Row isWrapping>
      <Column style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_VALUE_WIDTH * fontScale }}>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Text variant="strong" numberOfLines={1} adjustsFontSizeToFit selectable>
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
