import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { Column } from '../primitives/Flex';
import { Text } from '../primitives/Text';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';

/** A row of `buttons` that all require a connection. While offline it disables them and displays the reason once. */
export function OnlineButtonRow({ buttons }: { buttons: ComponentProps<typeof Button>[] }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Column gap="xs">
      <ButtonRow>
        {buttons.map((button) => (
          <Button key={button.label} {...button} isDisabled={!isOnline} />
        ))}
      </ButtonRow>
      {!isOnline && (
        <Text variant="caption" color="textMuted" align="center">
          {t('common.offline.actionUnavailable')}
        </Text>
      )}
    </Column>
  );
}
