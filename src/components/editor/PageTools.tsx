import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionTile } from '@/components/primitives/ActionTile';
import { ButtonRow } from '@/components/primitives/ButtonRow';
import { Chip, ChipRow } from '@/components/primitives/Chip';
import { PAGE_FILTERS, type Page } from '@/domain/documents/types';
import type { PageActions } from '@/hooks/editor/usePageActions';

import { CropOverlay } from './crop/CropOverlay';

interface PageToolsProps {
  page: Page;
  pageCount: number;
  actions: PageActions;
}

export function PageTools({ page, pageCount, actions }: PageToolsProps) {
  const { t } = useTranslation();
  // The page is fixed when the crop opens, because a running import moves the selection.
  const [croppedPage, setCroppedPage] = useState<Page | null>(null);
  return (
    <>
      <ChipRow role="radiogroup" label={t('editor.filter')}>
        {PAGE_FILTERS.map((filter) => (
          <Chip
            key={filter}
            role="radio"
            label={t(`editor.filters.${filter}`)}
            isSelected={filter === page.filter}
            onPress={() => filter !== page.filter && actions.editPage(page, { filter })}
          />
        ))}
      </ChipRow>
      <ButtonRow>
        <ActionTile
          icon="crop"
          label={t('editor.crop.title')}
          disabled={!page.original}
          onPress={() => setCroppedPage(page)}
        />
        <ActionTile icon="rotate-cw" label={t('editor.rotate')} onPress={() => actions.rotatePage(page)} />
        <ActionTile
          icon="layers"
          label={t('editor.applyToAll')}
          disabled={pageCount < 2}
          onPress={() => actions.applyFilterToAll(page.filter)}
        />
        <ActionTile icon="trash-2" label={t('common.delete')} onPress={() => actions.deletePage(page)} />
      </ButtonRow>
      {croppedPage?.original && (
        <CropOverlay
          page={croppedPage}
          original={croppedPage.original}
          onApply={(corners) => actions.editPage(croppedPage, { corners })}
          onClose={() => setCroppedPage(null)}
        />
      )}
    </>
  );
}
