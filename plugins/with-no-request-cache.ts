import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

/** iOS would keep each sync request on disk, password included, because Expo's fetch ignores `no-store`. */
const withNoRequestCache: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: '    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0)',
      tag: 'no-request-cache',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '    //',
    }).contents;
    return mod;
  });

export default withNoRequestCache;
