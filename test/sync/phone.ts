import { fireEvent, screen } from '@testing-library/react-native';
import { PATIENCE, press } from '../phone/app';

/** From Today. */
export async function deleteAllTyping(confirmation: string) {
  await press('Settings');
  await press(/^Delete all data/);
  await fireEvent.changeText(
    await screen.findByLabelText('Type DELETE to confirm', {}, PATIENCE),
    confirmation,
  );
  await press('Delete everything');
}
