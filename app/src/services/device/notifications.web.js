// Only a push vendor can wake a page. Notices show inside the app, and the server emails "Still on site?".
const never = async () => false;

export const hasNotifications = false;
export const hasOngoingNotice = false;
export const mayNotify = never;
export const askToNotify = never;
export const remindsOnTime = never;
export const openAlarmSettings = never;
export const showNotification = never;
export const setOngoingNotice = never;
export const setReminders = never;
