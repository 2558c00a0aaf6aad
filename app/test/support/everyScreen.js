// A visit to every screen of the demo firm, for the phone and the browser tests alike.
// Each is [screen, params, taps]. `params` takes the records below, and `taps` names buttons that open a sheet.

/** Signs in to a demo server, and finds a record of each kind. */
export const enterDemo = async (server) => {
  const clients = {};
  for (const who of Object.keys(VISITS)) clients[who] = await server.signIn(`${who}@example.com`);
  const first = async (path, matches = () => true) => (await clients.alex.get(path)).find(matches);
  const records = {
    job: await first('/jobs', ({ site_address }) => site_address.startsWith('Quayside')),
    lead: await first('/jobs', ({ stage }) => stage === 'lead'),
    person: await first('/users', ({ name }) => name === 'Piotr Nowak'),
    gang: await first('/gangs'),
    entry: await first('/clock-entries?status=submitted'),
    openEntry: await first('/clock-entries?status=open'),
    payRun: await first('/pay-runs'),
    vehicle: await first('/vehicles'),
    item: await first('/equipment/items'),
    payment: await first('/cis/payments'),
  };
  return { clients, records };
};

const param = (name, record) => (records) => ({ [name]: records[record].id });
const idOf = (record) => param('id', record);
const onJob = param('jobId', 'job');
const onVehicle = param('vehicleId', 'vehicle');

/** By who signs in: the owner, who can open everything, then what a supervisor and a worker see differently. */
export const VISITS = {
  alex: [
    ['Home'],
    ['Jobs'],
    ['Hours'],
    ['Menu'],
    ['Where'],
    ['WhereNow'],
    ['WhereNow', undefined, [/^Jay Okafor/]],
    ['WhereNow', () => ({ view: 'week' })],
    ['WhereNow', () => ({ view: 'week' }), [/^Book a visit: Gang A/]],
    ['WhereNow', () => ({ view: 'week' }), [/^Gang A · led by/]],
    ['LoanForm', param('userId', 'person')],
    ['AbsenceForm', param('userId', 'person')],
    ['TermsForm', param('userId', 'person')],
    ['ExtraForm', param('userId', 'person')],
    ['Workforce'],
    ['EveryonesHoliday'],
    ['Holiday', param('userId', 'person')],
    ['HolidayAdjustmentForm', (records) => ({ userId: records.person.id, date: records.entry.work_date })],
    ['HolidayRequests'],
    ['HolidayRequests', undefined, [/^Decline$/]],
    ['HolidayYearForm'],
    ['Person', idOf('person')],
    ['PersonForm', idOf('person')],
    ['GangForm', idOf('gang')],
    ['FinishForm', idOf('openEntry')],
    ['OverrideForm'],
    ['Entry', idOf('entry')],
    ['Entry', idOf('entry'), [/^Reject$/]],
    ['EntryForm', idOf('entry')],
    ['JobHours', onJob],
    ['PayRuns'],
    ['NewPayRun'],
    ['PayRun', idOf('payRun')],
    ['RunCisForm', idOf('payRun')],
    ['SageNumbersForm'],
    ['ExportHours'],
    ['Job', idOf('job')],
    ['JobForm', idOf('job')],
    ['AssignmentForm', onJob],
    ['QuoteForm', param('jobId', 'lead')],
    ['CostForm', onJob],
    ['Reports'],
    ['Vehicles'],
    ['Vehicle', idOf('vehicle')],
    ['VehicleForm', idOf('vehicle')],
    ['BookingForm', (records) => ({ ...onVehicle(records), date: records.entry.work_date })],
    ['DocumentForm', onVehicle],
    ['MaintenanceForm', onVehicle],
    ['Equipment'],
    ['IssueForm'],
    ['IssueForm', undefined, [/^Worker: /]],
    ['ItemForm', idOf('item')],
    ['Cis'],
    ['CisPayment', idOf('payment')],
    ['CisPaymentForm'],
    ['CisVoidForm', idOf('payment')],
    ['ImportPeople'],
    ['ImportJobs'],
    ['Settings'],
    ['Company'],
    ['CompanyForm'],
    ['PayRules'],
    ['PayRulesForm'],
    ['BankHolidays'],
    ['NotificationSettings'],
  ],
  mick: [['Home'], ['Hours'], ['GangClock'], ['Week']],
  tom: [
    ['Home'],
    ['Clock'],
    ['Hours'],
    ['MissedShift'],
    ['Job', idOf('job')],
    ['SiteLogEditor', onJob],
    ['SiteLogEditor', onJob, [/^Add signature$/]],
    ['MyWeek'],
    ['Holiday'],
    ['HolidayRequestForm'],
    ['MyStatements'],
    ['RefusedLog'],
    ['IssuedToMe'],
    ['Outbox'],
    ['Passkeys'],
    ['NotificationSettings'],
  ],
};
