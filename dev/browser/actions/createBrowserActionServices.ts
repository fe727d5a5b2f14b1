import type { ActionServices } from '@/platform/actions/types';

import { createICalendar, createVCard } from './calendarFiles';
import { downloadFile } from '../sharing/downloadFile';

export function createBrowserActionServices(): ActionServices {
  return {
    openUrl: async (url) => window.open(url, '_blank', 'noopener,noreferrer'),
    openContactForm: async (contact) =>
      downloadFile(new File([createVCard(contact)], 'contact.vcf', { type: 'text/vcard' })),
    async openEventForm(event) {
      downloadFile(new File([createICalendar(event)], 'event.ics', { type: 'text/calendar' }));
      return 'opened';
    },
    joinWifi: async () => 'unsupported',
    async shareText(text) {
      if (!navigator.canShare?.({ text }))
        return downloadFile(new File([text], 'scan.txt', { type: 'text/plain' }));
      await navigator.share({ text }).catch((error: DOMException) => {
        if (error.name !== 'AbortError') throw error;
      });
    },
  };
}
