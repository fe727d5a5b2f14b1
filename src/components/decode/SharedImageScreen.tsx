import { Image } from 'expo-image';
import { router, useNavigation } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StackHeader } from '@/components/navigation/StackHeader';
import { Button } from '@/components/primitives/Button';
import { EmptyState } from '@/components/primitives/EmptyState';
import { LoadingState } from '@/components/primitives/LoadingState';
import { Screen } from '@/components/primitives/Screen';
import { RADIUS, SPACING } from '@/constants/layout';
import { useServices } from '@/contexts/ServicesContext';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useSharedImage } from '@/hooks/decode/useSharedImage';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { addPage, getAddPageMessage } from '@/services/documents/addPage';
import { createDocument } from '@/services/documents/documents';
import { useIncomingImageStore } from '@/store/incomingImageStore';
import { showSnackbar } from '@/store/messageStore';

function openScanner(): void {
  router.dismissTo('/scan');
}

/** Offers to read the code in an image from another app, or to start a document with it. */
export function SharedImageScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const services = useServices();
  const navigation = useNavigation();
  const { bottomPadding } = useScreenLayout();
  const { image, claimImage } = useSharedImage();
  const [isAddingPage, setIsAddingPage] = useState(false);

  function readCode() {
    const photo = claimImage();
    if (!photo) return;
    useIncomingImageStore.setState({ pendingPhoto: photo });
    openScanner();
  }

  async function addAsPage() {
    const photo = claimImage();
    if (!photo) return;
    setIsAddingPage(true);
    const documentId = createDocument();
    try {
      await addPage(services, documentId, photo);
      if (navigation.isFocused()) router.replace(`/editor/${documentId}`);
    } catch (error) {
      showSnackbar({ message: getAddPageMessage(error) });
      if (navigation.isFocused()) router.back();
    }
  }

  return (
    <Screen header={<StackHeader title={t('decode.shared.title')} />}>
      {image === undefined && <LoadingState />}
      {image === null && (
        <EmptyState
          icon="image"
          title={t('decode.failures.unreadable.title')}
          message={t('decode.shared.unreadable')}
        >
          <Button label={t('decode.shared.openScanner')} onPress={openScanner} />
        </EmptyState>
      )}
      {image && (
        <>
          <View style={styles.frame}>
            <Image
              source={image.uri}
              contentFit="contain"
              // The image may show a secret, so no copy of it goes into the disk cache.
              cachePolicy="none"
              // Otherwise iOS decodes every pixel before it reduces the image.
              enforceEarlyResizing
              accessibilityLabel={t('decode.shared.title')}
              style={styles.image}
            />
          </View>
          <View style={[styles.actions, { paddingBottom: bottomPadding }]}>
            <Button
              size="large"
              icon="material:qrcode-scan"
              label={t('decode.shared.readCode')}
              disabled={isAddingPage}
              onPress={readCode}
            />
            <Button
              size="large"
              variant="secondary"
              icon="file-plus"
              label={t('decode.shared.addPage')}
              isBusy={isAddingPage}
              onPress={addAsPage}
            />
          </View>
        </>
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, padding: SPACING.md, borderRadius: RADIUS.card, backgroundColor: colors.surfaceRaised },
  image: { flex: 1 },
  actions: { gap: SPACING.sm },
}));
