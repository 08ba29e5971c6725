import { CodeGenerator, withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

const KOTLIN_SOURCE = `    val isFromHistory = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromHistory) {
      intent = android.content.Intent(android.content.Intent.ACTION_MAIN)
    }`;

/**
 * Android recreates an activity with the intent that first launched it. Without this reset, returning through
 * Recents would import the same file again, or report it as unreadable once its read grant has expired.
 */
const withStaleIntentReset: ConfigPlugin = (config) =>
  withMainActivity(config, (activityConfig) => {
    activityConfig.modResults.contents = CodeGenerator.mergeContents({
      src: activityConfig.modResults.contents,
      newSrc: KOTLIN_SOURCE,
      anchor: /override fun onCreate\(savedInstanceState/,
      offset: 1,
      tag: 'stale-intent-reset',
      comment: '    //',
    }).contents;
    return activityConfig;
  });

export default withStaleIntentReset;
