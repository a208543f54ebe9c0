import { useTranslation } from 'react-i18next';

import { Button } from '../buttons/Button';
import { ButtonRow } from '../buttons/ButtonRow';
import { Notice } from '../feedback/Notice';

type DiscardPromptProps = { onDiscard: () => void; onCancel: () => void };

/** Replaces the footer of a `Sheet`, so that the unsaved input stays mounted. */
export function DiscardPrompt({ onDiscard, onCancel }: DiscardPromptProps) {
  const { t } = useTranslation();
  return (
    <>
      <Notice tone="danger" title={t('app.discard.title')} message={t('app.discard.message')} />
      <ButtonRow>
        <Button variant="outline" label={t('app.discard.cancel')} onPress={onCancel} />
        <Button variant="destructive" label={t('app.discard.confirm')} onPress={onDiscard} />
      </ButtonRow>
    </>
  );
}
