// What a column can hold. `headings` are the names that it usually has, the likeliest first.
const field = (label, headings) => ({ label, headings: headings.split(/,\s*/) });

const PERSON_FIELDS = {
  payroll_number: field(
    'Payroll number',
    `payroll no, payroll id, payroll ref, payroll, works no, employee works no, employee ref, employee no, employee id,
     employee code, emp no, emp ref, staff no, staff id, clock no, ref`,
  ),
  name: field(
    'Name',
    'name, full name, employee name, staff name, worker name, operative name, names, employee, operative',
  ),
  forename: field('Forename', 'forename, forenames, first name, first names, given name, christian name'),
  surname: field('Surname', 'surname, last name, family name, second name'),
  phone: field(
    'Phone',
    `mobile, mobile no, mobile phone, mobile phone no, mob, phone, phone no, contact no, telephone, telephone no, tel,
     tel no`,
  ),
  email: field('Email', 'email, email address, work email, personal email, employee email'),
  role: field('Role', 'role, position, job title, job role, trade, grade'),
  gang: field('Gang', 'gang, gang name, gang no, crew, squad, team'),
  rate: field('Rate', 'rate, pay rate, rate of pay, basic rate, standard rate'),
  basis: field('Rate is per', 'rate is per, per, basis, rate basis, pay basis, rate type, pay type, paid by, paid per'),
  hourly_rate: field('Hourly rate', 'hourly rate, rate per hour, hourly pay, per hour, hourly, rate hr, rate ph'),
  day_rate: field('Day rate', 'day rate, daily rate, rate per day, per day'),
  cis_status: field('CIS status', 'cis status, cis, cis rate, cis deduction, cis deduction rate, deduction rate'),
  utr: field('UTR', 'utr, utr no, unique taxpayer ref, unique tax ref'),
  started_on: field(
    'Start date',
    `start date, date started, started, started on, date joined, joined, join date, date of joining, hire date,
     work start date, employment start date`,
  ),
  holiday_taken: field(
    'Holiday taken',
    'holiday taken, holidays taken, holiday days taken, days taken, days already taken, leave taken, annual leave taken',
  ),
  left_on: field(
    'Leaving date',
    `leaving date, leave date, date left, date of leaving, left, left on, leaver date, termination date, work end date,
     employment end date, end date, finish date`,
  ),
};

const JOB_FIELDS = {
  ref: field('Reference', 'job ref, job no, ref, our ref, ref no, job id, job code, contract no, project no'),
  client: field('Client', 'client, client name, customer, customer name, main contractor, contractor'),
  address: field(
    'Site address',
    'site address, job address, site address 1, address, address 1, address line 1, site, location, site name',
  ),
  address_2: field('Address line 2', 'site address 2, address 2, address line 2'),
  town: field('Town', 'site town, town, city, town city'),
  postcode: field('Postcode', 'site postcode, postcode, postal code'),
  stage: field('Stage', 'stage, job stage, status, job status'),
  value: field('Value', 'agreed value, value, job value, contract value, order value, value ex vat, price, amount'),
  start_date: field('Start date', 'start date, start, starts, date started, erect date, start on site'),
};

/** The things that can be imported. A sheet needs one of `needs`. `template` are the columns of the empty file. */
export const IMPORT_KINDS = {
  people: {
    fields: PERSON_FIELDS,
    needs: ['name', 'forename', 'surname', 'payroll_number', 'email'],
    template: ['name', 'phone', 'email', 'role', 'gang', 'rate', 'basis', 'cis_status', 'utr', 'payroll_number'],
  },
  jobs: {
    fields: JOB_FIELDS,
    needs: ['client', 'ref'],
    template: ['ref', 'client', 'address', 'postcode', 'stage', 'value', 'start_date'],
  },
};

export const templateOf = (kind) => {
  const { fields, template } = IMPORT_KINDS[kind];
  return `${template.map((name) => fields[name].label).join(',')}\r\n`;
};
