export const CIS_OPTIONS = [
  { value: 'none', label: 'Employee' },
  { value: 'registered', label: 'CIS registered' },
  { value: 'unregistered', label: 'CIS unregistered' },
  { value: 'gross', label: 'CIS gross' },
];
