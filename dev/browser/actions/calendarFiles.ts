import type { ContactFields, EventFields } from '@/domain/payload/types';
import ICAL from 'ical.js';

/** Returns a jCal property, or no property when `value` is empty. */
function createProperty(name: string, value: string | string[], type = 'text') {
  return [value].flat().some(Boolean) ? [[name, {}, type, value]] : [];
}

export function createVCard(contact: ContactFields): string {
  const properties = [
    createProperty('version', '3.0'),
    createProperty('fn', contact.name || contact.organization),
    createProperty('n', [contact.familyName, contact.givenName, '', '', '']),
    createProperty('org', [contact.organization]),
    createProperty('title', contact.jobTitle),
    createProperty('adr', ['', '', contact.address, '', '', '', '']),
    createProperty('note', contact.note),
    ...contact.phones.map((phone) => createProperty('tel', phone, 'phone-number')),
    ...contact.emails.map((email) => createProperty('email', email)),
    ...contact.urls.map((url) => createProperty('url', url.replace(/\s/g, encodeURIComponent), 'uri')),
  ];
  return ICAL.stringify(['vcard', properties.flat(), []]);
}

export function createICalendar(event: EventFields): string {
  const timeType = event.allDay ? 'date' : 'date-time';
  const properties = [
    createProperty('uid', crypto.randomUUID()),
    createProperty('dtstamp', `${new Date().toISOString().slice(0, 19)}Z`, 'date-time'),
    createProperty('summary', event.title),
    createProperty('dtstart', event.start, timeType),
    createProperty('dtend', event.end, timeType),
    createProperty('location', event.location),
    createProperty('description', event.description),
  ];
  const calendarProperties = [createProperty('version', '2.0'), createProperty('prodid', '-//Scanwren//EN')];
  return ICAL.stringify(['vcalendar', calendarProperties.flat(), [['vevent', properties.flat(), []]]]);
}
