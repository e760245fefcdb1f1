import type { English } from '../../types';

export const ui: English<'ui'> = {
  updated: 'Updated {{age}}',
  showMore: 'Show more',
  clearSearch: 'Clear the text',
  withSomeUnread: '{{label}}, something new',
  withUnread: '{{label}}, {{unread}} new',
  step: 'Step {{step}} of {{total}}',
  language: 'Language',
  languages: {
    vi: 'Tiếng Việt',
    en: 'English',
  },
  choose: 'Choose…',
  stage: {
    done: 'Completed',
    current: 'In progress',
    upcoming: 'Still to come',
  },
  date: {
    pattern: 'day/month/year',
    open: 'Open the calendar',
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    monthPattern: 'MMMM yyyy',
    weekdays: 'Mo Tu We Th Fr Sa Su',
  },
  province: {
    search: 'Search, old names too',
    choose: 'Choose from the list',
    all: 'All provinces',
    noMatch: 'No province has that name. Check what you typed.',
    whichPart: 'Which part of {{province}} are you in?',
    whyPart: 'This province lies across two price regions.',
  },
};
