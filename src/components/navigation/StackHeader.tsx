import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/primitives/IconButton';

import { Header } from './Header';

function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/scan');
}

/** The header of a stack screen. `children` are icon buttons. */
export function StackHeader({
  onBack = navigateBack,
  ...props
}: PropsWithChildren<{ title: string; subtitle?: string; onBack?(): void }>) {
  const { t } = useTranslation();
  return (
    <Header
      {...props}
      leading={<IconButton icon="arrow-left" label={t('common.back')} onPress={() => onBack()} />}
    />
  );
}
