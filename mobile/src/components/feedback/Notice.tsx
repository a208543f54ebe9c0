import { StyleSheet } from 'react-native';

import { radii, spacing, tones, type Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { getErrorMessage } from '../../services/api/errors';
import { Button, type ButtonAction } from '../buttons/Button';
import { Column, Row } from '../primitives/Flex';
import type { IconName } from '../primitives/Icon';
import { InlineIcon } from '../primitives/InlineIcon';
import { Text } from '../primitives/Text';
import { useAnnouncement } from './useAnnouncement';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  muted: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

type NoticeProps = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonAction & { requiresConnection?: boolean };
};

export function Notice({ message, title, tone = 'neutral', icon = DEFAULT_ICONS[tone], action }: NoticeProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  useAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}

      align="flex-start"
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <InlineIcon name={icon} color={foreground} textVariant="body" />
      <Column flex={1}>
        {title ? (
          <Text variant="bodyStrong" color={foreground}>
            {title}
          </Text>
        ) : null}
        <Text color={foreground}>{message}</Text>
        {action && <Button variant="outline" size="small" style={styles.action} {...action} />}
      </Column>
    </Row>
  );
}

export function ErrorNotice({ error }: { error: unknown }) {
  return error ? <Notice tone="danger" message={getErrorMessage(error)} /> : null;
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.field },
  action: { alignSelf: 'flex-start', marginTop: spacing.sm },
});
