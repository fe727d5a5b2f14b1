import { useTranslation } from 'react-i18next';

import { Button } from '@/components/primitives/Button';
import type { IconName } from '@/components/primitives/Icon';
import { useServices } from '@/contexts/ServicesContext';
import { findLinkInText } from '@/domain/payload/findLinkInText';
import type { ParsedPayload } from '@/domain/payload/types';
import { runPayloadAction } from '@/services/actions/runPayloadAction';

import { UrlWarnings } from './UrlWarnings';

const ACTION_ICONS: Record<ParsedPayload['type'], IconName> = {
  url: 'external-link',
  wifi: 'wifi',
  contact: 'user-plus',
  event: 'calendar',
  upi: 'credit-card',
  email: 'edit-3',
  sms: 'message-square',
  phone: 'phone',
  geo: 'map',
  product: 'search',
  text: 'copy',
};

/** The primary action of `payload`, its link warnings, and a secondary action for a link inside text. */
export function PayloadActions({ payload, onCopy }: { payload: ParsedPayload; onCopy(): void }) {
  const { t } = useTranslation();
  const services = useServices();
  const link = payload.type === 'text' ? findLinkInText(payload.fields.text) : null;
  return (
    <>
      {payload.type === 'url' && <UrlWarnings warnings={payload.fields.warnings} />}
      <Button
        size="large"
        icon={ACTION_ICONS[payload.type]}
        label={t(`actions.primary.${payload.type}`)}
        onPress={() => runPayloadAction(services, payload, onCopy)}
      />
      {link && (
        <>
          <UrlWarnings warnings={link.warnings} />
          <Button
            variant="secondary"
            icon="external-link"
            label={t('actions.openHost', { host: link.host })}
            onPress={() => runPayloadAction(services, { type: 'url', fields: link }, onCopy)}
          />
        </>
      )}
    </>
  );
}
