export const language = {
  language: { ownName: 'English', title: 'Language', phones: 'Same as the phone' },
  calendar: {
    months: 'January, February, March, April, May, June, July, August, September, October, November, December',
    monthsShort: 'Jan, Feb, Mar, Apr, May, Jun, Jul, Aug, Sep, Oct, Nov, Dec',
    weekdaysShort: 'Sun, Mon, Tue, Wed, Thu, Fri, Sat',
    /** What `a` stands for in a date format. They begin at 0, 4, 12, 16 and 20 hours. */
    partsOfDay: { smallHours: 'am', morning: 'am', afternoon: 'pm', evening: 'pm', night: 'pm' },
  },
} as const;
