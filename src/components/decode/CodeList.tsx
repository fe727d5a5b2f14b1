import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/primitives/Card';
import { MenuRow } from '@/components/primitives/MenuRow';
import { describeScan } from '@/components/result/describeScan';
import { getCodeKey } from '@/domain/codes/normalizeDecodedCode';
import type { DecodedCode } from '@/domain/scan';

export function CodeList({ codes, onSelect }: { codes: DecodedCode[]; onSelect(code: DecodedCode): void }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {codes.map((code) => {
        const { title, typeName, formatName, icon, tint } = describeScan(code, t);
        return (
          <MenuRow
            key={getCodeKey(code)}
            title={title}
            subtitle={`${typeName} · ${formatName}`}
            icon={icon}
            tint={tint}
            isSingleLine
            hasChevron
            onPress={() => onSelect(code)}
          />
        );
      })}
    </RowGroup>
  );
}
