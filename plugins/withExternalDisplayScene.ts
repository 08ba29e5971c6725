import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

interface SceneManifest {
  UISceneConfigurations: Record<string, Record<string, string>[]>;
}

/**
 * Gives an iOS external display to react-native-external-display's scene delegate. Expo's delegate keeps the
 * application role, because it starts React Native for every scene that it receives.
 *
 * Mods run in reverse order, so list this plugin before expo-build-properties, which creates the manifest.
 */
const withExternalDisplayScene: ConfigPlugin = (config) =>
  withInfoPlist(config, (plistConfig) => {
    const manifest = plistConfig.modResults.UIApplicationSceneManifest as SceneManifest | undefined;
    if (!manifest) {
      throw new Error(
        'UIApplicationSceneManifest is missing: list withExternalDisplayScene before expo-build-properties, and set ios.enableSceneSupport.',
      );
    }
    plistConfig.modResults.UIApplicationSceneManifest = {
      ...manifest,
      UISceneConfigurations: {
        ...manifest.UISceneConfigurations,
        UIWindowSceneSessionRoleExternalDisplayNonInteractive: [
          {
            UISceneConfigurationName: 'External Display',
            UISceneDelegateClassName: 'RNExternalSceneDelegate',
          },
        ],
      },
    };
    return plistConfig;
  });

export default withExternalDisplayScene;
