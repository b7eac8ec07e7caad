export { NextDayReminder } from './NextDayReminder';
export { offerNotifications } from './offerNotifications';
