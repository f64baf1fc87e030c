import { CodeGenerator, withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

const CALL = '    turnPolicyRequestIntoLink(intent)';

const methodsFor = (link: string): string => `  override fun onNewIntent(intent: android.content.Intent) {
${CALL}
    super.onNewIntent(intent)
  }

  private fun turnPolicyRequestIntoLink(intent: android.content.Intent) {
    val asksForPolicy = intent.action == "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE" ||
      intent.action == "android.intent.action.VIEW_PERMISSION_USAGE"
    // Opening the app from the recent apps repeats the intent that first started it.
    val isRepeat = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (!asksForPolicy || isRepeat) return
    intent.action = android.content.Intent.ACTION_VIEW
    intent.data = android.net.Uri.parse("${link}")
  }
`;

/**
 * Health Connect asks for the privacy policy with one intent up to Android 13 and another from 14. Its library sends
 * both to the main activity, where React Native ignores them. This turns each into a link, which reaches `Linking`.
 */
const withPolicyLink: ConfigPlugin<{ link: string }> = (config, { link }) =>
  withMainActivity(config, (mod) => {
    const insertAbove = (anchor: RegExp, tag: string, newSrc: string): void => {
      const src = mod.modResults.contents;
      const merged = CodeGenerator.mergeContents({ src, newSrc, tag, anchor, offset: 0, comment: '  //' });
      mod.modResults.contents = merged.contents;
    };
    insertAbove(/override fun onCreate\(/, 'policy-link-methods', methodsFor(link));
    insertAbove(/super\.onCreate\(/, 'policy-link-launch', CALL);
    return mod;
  });

export default withPolicyLink;
