const withTime = (text) => `${new Date().toISOString()} ${text}`;

export const log = (text) => console.log(withTime(text));

export const logTrouble = (text) => console.error(withTime(text));
