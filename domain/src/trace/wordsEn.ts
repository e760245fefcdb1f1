import type { vi } from './wordsVi';

export const en: typeof vi = {
  title: 'Product origin',
  code: 'Batch code',
  producer: 'Producer',
  formerMember: 'Former member',
  plannedHarvest: 'Planned harvest',
  createdAt: 'Record opened',
  declared: 'Certifications (declared by the producer)',
  disclaimer:
    'The producer declared this information, and Được Mùa has not checked it. Times of entry and corrections are kept by the system, in Vietnam time.',
  timeline: 'Production log',
  noEvents: 'No events have been entered yet.',
  corrections: 'Corrections',
  batchDetails: 'Batch details',
  blank: 'blank',
  unknown: 'unknown',
  changed: 'changed',
  removed: 'Removed',
  removal: 'The producer removed this event.',
  was: value => `was ${value}`,
  days: count => (count === 1 ? '1 day' : `${count} days`),
  entered: time => `Entered ${time}`,
  corrected: time => `Corrected ${time}`,
  clearOn: day => `harvest from ${day}`,
  fields: {
    product: 'Product',
    area: 'Growing area',
    harvestDate: 'Harvest date',
    certifications: 'Certifications',
    address: 'Address',
    areaCode: 'Growing-area code',
    officialCode: 'National trace code',
    photoUrl: 'Product photo',
    type: 'Event',
    date: 'Date',
    pesticide: 'Product sprayed',
    intervalDays: 'Pre-harvest interval',
    note: 'Note',
  },
  types: {
    sowing: 'Sowing',
    fertilizing: 'Fertilizing',
    spraying: 'Spraying',
    harvest: 'Harvest',
    packing: 'Packing',
    shipping: 'Shipping',
  },
  early: {
    title: 'Inside the pre-harvest interval',
    text: (harvest, clear) =>
      `A harvest on ${harvest} is too soon after spraying. The earliest day is ${clear}.`,
  },
  interval: {
    unknown: {
      title: 'Pre-harvest interval unknown',
      text: 'A spraying has no interval recorded, so the record can’t show that the wait was long enough.',
    },
    sprayedAfter: {
      title: 'Sprayed after the harvest date',
      text: 'The record doesn’t show whether that spraying reached this batch.',
    },
    kept: {
      title: 'Harvest date is past the pre-harvest interval',
      text: 'Going by the sprayings that the producer declared.',
    },
  },
  missing: {
    unknown: {
      title: 'No batch has this code',
      text: 'Check each character against the label, or scan the QR code again.',
    },
    withdrawn: {
      title: 'This record was withdrawn',
      text: 'The producer deleted the record for this code. Ask the seller if you need to know the origin.',
    },
    brokenLink: {
      title: 'This link is broken',
      text: 'The batch code in it is cut short or wrong. Scan the QR code again, or ask for the link again.',
    },
  },
  paging: {
    previous: 'Previous',
    next: 'Next',
    position: (page, total) => `Page ${page} of ${total}`,
  },
  labels: {
    title: 'Print QR labels',
    scan: 'Scan to see the origin',
    back: 'See the batch’s record',
    advice:
      'Open your browser’s menu and choose Print, A4, at 100%. A sheet holds 21 labels of 63.5 × 38.1 mm.',
  },
};
