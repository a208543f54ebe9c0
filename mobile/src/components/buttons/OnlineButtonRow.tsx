import type { ComponentProps } from 'react';

import { useOfflineReason } from '../../hooks/useOfflineReason';
import { Column } from '../primitives/Flex';
import { Text } from '../primitives/Text';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';

/** A row of `buttons` that all require a connection. While offline it disables them and displays the reason once. */
export function OnlineButtonRow({ buttons }: { buttons: ComponentProps<typeof Button>[] }) {
  const offlineReason = useOfflineReason();
  return (
    <Column gap="xs">
      <ButtonRow>
        {buttons.map((button) => (
          <Button key={button.label} {...button} isDisabled={Boolean(offlineReason)} />
        ))}
      </ButtonRow>
      {offlineReason && (
        <Text variant="caption" color="textMuted" align="center">
          {offlineReason}
        </Text>
      )}
    </Column>
  );
}
