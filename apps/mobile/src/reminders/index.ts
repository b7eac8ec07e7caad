export { NextDayReminder } from './NextDayReminder';
export { offerNotifications } from './offerNotifications';
export { ReminderSettings } from './ReminderSettings';
