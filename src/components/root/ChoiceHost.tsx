import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/primitives/Button';
import { Dialog } from '@/components/primitives/Dialog';
import { SPACING } from '@/constants/layout';
import { cancelPendingChoice, useChoiceStore } from '@/store/choiceStore';

/** Shows the dialog that `requestChoice` asks for. */
export function ChoiceHost() {
  const { t } = useTranslation();
  const pendingChoice = useChoiceStore((state) => state.pendingChoice);
  const pathname = usePathname();
  // A change of `pathname` cancels `pendingChoice`, because a link can replace the requesting screen.
  useEffect(() => cancelPendingChoice, [pathname]);
  if (!pendingChoice) return null;
  const { title, message, choices, cancelLabel, settle } = pendingChoice;
  return (
    <Dialog title={title} message={message} onClose={() => settle(null)}>
      <View style={styles.buttons}>
        {choices.map(({ label, variant }, index) => (
          <Button key={label} label={label} variant={variant} onPress={() => settle(index)} />
        ))}
        <Button variant="ghost" label={cancelLabel ?? t('common.cancel')} onPress={() => settle(null)} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ buttons: { gap: SPACING.sm, marginTop: SPACING.xs } });
