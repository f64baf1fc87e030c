import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useAttempt } from '@/state/save';
import { Button } from '@/ui/Button';

export function VideoButton({ link }: { link: string }): ReactElement {
  const attempt = useAttempt();
  return (
    <Button
      label="Watch the video"
      icon={Video}
      onPress={() => attempt('The link did not open.', () => Linking.openURL(link))}
    />
  );
}
