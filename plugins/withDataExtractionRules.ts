import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';
import path from 'node:path';

const RESOURCE_NAME = 'data_extraction_rules';
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const excludeAllDomains = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };

/** From Android 12, `allowBackup="false"` does not stop a device-to-device transfer; these rules do. */
const withDataExtractionRules: ConfigPlugin = (config) => {
  const configWithReference = withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return manifestConfig;
  });

  return withDangerousMod(configWithReference, [
    'android',
    async (projectConfig) => {
      await XML.writeXMLAsync({
        path: path.join(
          projectConfig.modRequest.platformProjectRoot,
          `app/src/main/res/xml/${RESOURCE_NAME}.xml`,
        ),
        xml: {
          'data-extraction-rules': {
            'cloud-backup': excludeAllDomains,
            'device-transfer': excludeAllDomains,
          },
        },
      });
      return projectConfig;
    },
  ]);
};

export default withDataExtractionRules;
