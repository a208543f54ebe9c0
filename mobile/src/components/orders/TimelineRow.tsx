import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spacing, type ColorName } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';
import { Column, Row } from '../primitives/Flex';
import type { IconName } from '../primitives/Icon';
import { InlineIcon } from '../primitives/InlineIcon';
import { Text } from '../primitives/Text';

const MARKER_ICONS = {
  current: { name: 'radio-button-on', color: 'accentStrong' },
  past: { name: 'checkmark-circle', color: 'link' },
  warning: { name: 'alert-circle', color: 'warning' },
  aborted: { name: 'close-circle', color: 'danger' },
} satisfies Record<string, { name: IconName; color: ColorName }>;

export type TimelineMarker = keyof typeof MARKER_ICONS;

type TimelineRowProps = {
  marker: TimelineMarker;
  title: string;
  detail: string | null;
  time: string;
  photoUrl: string | null;
  hasConnector: boolean;
};

export function TimelineRow({ marker, title, detail, time, photoUrl, hasConnector }: TimelineRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="md" align="stretch">
      <Column align="center">
        <InlineIcon {...MARKER_ICONS[marker]} textVariant="body" />
        {hasConnector && <View style={styles.connector} />}
      </Column>
      <Column flex={1} gap="sm" style={hasConnector && styles.spaced}>
        <Row accessible align="flex-start">
          <Column flex={1}>
            <Text variant="bodyStrong">{title}</Text>
            {detail ? (
              <Text variant="caption" color={marker === 'warning' ? 'warning' : 'textMuted'}>
                {detail}
              </Text>
            ) : null}
          </Column>
          <Text variant="caption" color="textMuted">
            {time}
          </Text>
        </Row>
        {photoUrl ? (
          <PhotoThumbnail url={photoUrl} label={t('orders.timeline.photo', { time })} width={76} height={56} />
        ) : null}
      </Column>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  spaced: { paddingBottom: spacing.md },
}));
