/** Packages take 0042 and 42 for one person, so they count as one number here too. */
export const payrollKey = (number) => number?.toLowerCase().replace(/^0+(?=.)/, '');
