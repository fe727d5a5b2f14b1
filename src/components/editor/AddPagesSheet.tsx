import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/primitives/Card';
import { MenuRow } from '@/components/primitives/MenuRow';
import { Sheet } from '@/components/primitives/Sheet';
import { TINTS } from '@/constants/colors';
import { useServices } from '@/contexts/ServicesContext';
import { importPhotos } from '@/services/documents/importPhotos';

interface AddPagesSheetProps {
  documentId: string;
  isOpen: boolean;
  onClose(): void;
}

export function AddPagesSheet({ documentId, isOpen, onClose }: AddPagesSheetProps) {
  const { t } = useTranslation();
  const services = useServices();
  const openCamera = () => {
    onClose();
    router.navigate({ pathname: '/document', params: { documentId } });
  };
  const openGallery = () => {
    onClose();
    void importPhotos(services, documentId);
  };
  return (
    <Sheet title={t('editor.addPages')} isOpen={isOpen} onClose={onClose}>
      <RowGroup>
        <MenuRow icon="camera" tint={TINTS.blue} title={t('editor.addFromCamera')} onPress={openCamera} />
        <MenuRow icon="image" tint={TINTS.teal} title={t('editor.addFromGallery')} onPress={openGallery} />
      </RowGroup>
    </Sheet>
  );
}
