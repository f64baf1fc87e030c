export { recordsRoutes } from './routes';
export const NextAppointmentCard = (): null => null;
export const Attachments = (_props: { ownerId: string }): null => null;
