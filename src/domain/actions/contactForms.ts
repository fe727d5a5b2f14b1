import type { ContactFields } from '@/domain/payload/types';

/** Returns the extras of `ContactsContract.Intents.Insert`. Values that have no extra go into the notes. */
export function createAndroidContactExtras(contact: ContactFields): Record<string, string> {
  const { phones, emails } = contact;
  const extras = {
    name: contact.name,
    company: contact.organization,
    job_title: contact.jobTitle,
    postal: contact.address,
    phone: phones[0],
    secondary_phone: phones[1],
    tertiary_phone: phones[2],
    email: emails[0],
    secondary_email: emails[1],
    tertiary_email: emails[2],
    notes: [contact.note, ...phones.slice(3), ...emails.slice(3), ...contact.urls].filter(Boolean).join('\n'),
  };
  return Object.fromEntries(Object.entries(extras).filter(([, value]) => value));
}

export function createIosContactRecord(contact: ContactFields) {
  const hasStructuredName = contact.givenName !== '' || contact.familyName !== '';
  return {
    givenName: hasStructuredName ? contact.givenName : contact.name,
    familyName: contact.familyName,
    company: contact.organization,
    jobTitle: contact.jobTitle,
    ...(contact.note && { note: contact.note }),
    phones: contact.phones.map((number) => ({ number })),
    emails: contact.emails.map((address) => ({ address })),
    urlAddresses: contact.urls.map((url) => ({ url })),
    addresses: contact.address ? [{ street: contact.address }] : [],
  };
}
