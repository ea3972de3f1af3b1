import { dayOf, DAY_MS } from '@mill/core';
import dayjs from 'dayjs';
import { makeBooks } from '../packages/core/test/makeBooks';

const DAYS = 120;
const JOBS_A_DAY = 60;

const FIRST_NAMES =
  `Ramu Sita Mohan Imran Harpreet Sunita Anil Kavita Farida Dinesh Lakshmi Suresh Meena Gopal Rekha Yusuf
  Pooja Vijay Radha Manoj Asha Naresh Savita Deepak Usha Kishan Nirmala Rajesh Shanti Mahesh Parvati Arjun Salma Bharat
  Lata Jagdish Kiran`.split(/\s+/);
const SURNAMES =
  `Patel Yadav Khan Singh Sharma Verma Gupta Chauhan Joshi Meena Rathod Solanki Ansari Mishra Thakur Kumar Saini
  Pawar Jat Gurjar Soni Mali Prajapati Sheikh Tiwari Parmar Desai Rawat Bisht`.split(/\s+/);

/** The two lists' lengths share no factor, so a name comes again only after every pair has. */
const nameAt = (place) => `${FIRST_NAMES[place % FIRST_NAMES.length]} ${SURNAMES[place % SURNAMES.length]}`;

/** As the counter takes cash: in whole rupees, with the change rounded off. */
function roundOff(payment) {
  const rupees = Math.max(1, Math.round(payment.amount));
  Object.assign(payment, { amount: rupees.toFixed(2), roundOff: (payment.amount - rupees).toFixed(2) });
}

/** The simulated rows keep no history, and Reports would show their deletions under no name. */
function nameDeleter(entry) {
  entry.history = [
    { field: 'deleted', value: false, at: entry.stamps.base, by: null },
    { field: 'deleted', value: true, at: entry.stamps.deleted, by: entry.createdBy },
  ];
}

/** The tables of a simulated mill, from some months ago up to `now`, with shop hours in this machine's time zone. */
export function demoBooks(now) {
  const firstDay = dayOf(now - DAYS * DAY_MS);
  const { tables } = makeBooks({
    seed: 1,
    firstDay,
    // One to spare, for an hour that summer time may have added. `until` ends the books.
    days: DAYS + 2,
    jobsPerDay: JOBS_A_DAY,
    utcOffset: dayjs(firstDay).format('Z'),
    until: now,
  });
  tables.mills[0].name = 'Demo Flour Mill';
  for (const [place, customer] of tables.customers.entries()) customer.name = nameAt(place);
  tables.payments.filter(({ method }) => method === 'cash').forEach(roundOff);
  const { orders, deliveries, payments, adjustments, expenses } = tables;
  [orders, deliveries, payments, adjustments, expenses]
    .flat()
    .filter(({ deleted }) => deleted)
    .forEach(nameDeleter);
  return tables;
}
