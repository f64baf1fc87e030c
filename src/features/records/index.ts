export { Attachments } from './Attachments';
export { DayRecords } from './DayRecords';
export { NextAppointmentCard } from './NextAppointmentCard';
export { recordsRoutes } from './routes';
