import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import type { ScannedDocument } from '@/domain/documents/types';
import { deleteDocument } from '@/services/documents/documents';
import { confirmDestructiveAction } from '@/store/choiceStore';

/**
 * Deletes an incognito document when its editor closes, and asks first unless its latest state was exported.
 * Returns the function that records an export.
 */
export function useIncognitoExit({ id, isIncognito, pages, updatedAt }: ScannedDocument): () => void {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const [exportedVersion, setExportedVersion] = useState<string>();

  usePreventRemove(isIncognito && pages.length > 0, async ({ data: { action } }) => {
    const canLeave =
      exportedVersion === updatedAt ||
      (await confirmDestructiveAction({
        title: t('editor.incognito.leaveTitle'),
        message: t('editor.incognito.leaveMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('editor.incognito.keepEditing'),
      }));
    if (canLeave) navigation.dispatch(action);
  });

  useEffect(() => {
    if (!isIncognito) return;
    // The next launch repeats a failed deletion.
    return () => void deleteDocument(services, id).catch(() => undefined);
  }, [services, id, isIncognito]);

  return () => setExportedVersion(updatedAt);
}
