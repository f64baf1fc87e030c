export { Attachments } from './Attachments';
export { AttachmentsCard } from './AttachmentsCard';
export { DayRecords } from './DayRecords';
export { NextAppointmentCard } from './NextAppointmentCard';
export { recordsRoutes } from './routes';
