import dayjs from 'dayjs';

/** A YYYY-MM-DD date in a dayjs pattern: "Tue 5 Jan" unless given. */
export const dayName = (date, pattern = 'ddd D MMM') => dayjs(`${date}T12:00`).format(pattern);

export const fullDate = (date) => dayName(date, 'D MMM YYYY');
