import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/primitives/Card';
import { ListRow } from '@/components/primitives/ListRow';
import { getCodeKey } from '@/domain/codes/normalizeDecodedCode';
import type { DecodedCode } from '@/domain/scan';

export function CodeList({ codes, onSelect }: { codes: DecodedCode[]; onSelect(code: DecodedCode): void }) {
  useTranslation();
  return (
    <RowGroup>
      {codes.map((code) => (
        <ListRow key={getCodeKey(code)} title={code.format} isSingleLine onPress={() => onSelect(code)} />
      ))}
    </RowGroup>
  );
}
