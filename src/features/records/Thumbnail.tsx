import FileImage from 'lucide-react-native/icons/file-image';
import FileText from 'lucide-react-native/icons/file-text';
import { useEffect, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { attachmentFileName, attachmentPath } from '@/core/records';
import type { StoredFile } from '@/data/attachments';
import { temporaryCopy } from '@/platform/files';
import { useAttempt } from '@/state/save';
import { useServices } from '@/state/services';
import { Icon } from '@/ui/Icon';
import { radius, size, useTheme } from '@/ui/theme';

/** An icon stands in for a PDF, a file that has not arrived, and a picture that this device cannot draw. */
export function Thumbnail({
  file: { hash, name, mime },
  isPresent,
}: {
  file: StoredFile;
  isPresent: boolean;
}): ReactElement {
  const { colors } = useTheme();
  const { files } = useServices();
  const attempt = useAttempt();
  const [url, setUrl] = useState<string | null>(null);
  const isPicture = mime !== 'application/pdf';

  useEffect(() => {
    if (!isPicture || !isPresent) return;
    const copying = attempt('The picture could not be read.', async () => {
      const copy = await temporaryCopy({
        name: attachmentFileName({ name, mime }),
        mime,
        bytes: await files.read(attachmentPath(hash)),
      });
      setUrl(copy.url);
      return copy;
    });
    return () => void copying.then((copy) => copy?.value.release());
  }, [attempt, files, hash, isPicture, isPresent, mime, name]);

  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.tint }]}>
      <Icon icon={isPicture ? FileImage : FileText} />
      {url && (
        <Image
          source={{ uri: url }}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
          onError={() => setUrl(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: size.action,
    height: size.action,
    borderRadius: radius.bar,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
