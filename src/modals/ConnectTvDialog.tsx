import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Dialog } from '../components/Dialog';
import type { IconName } from '../components/Icon';
import { IconTile } from '../components/IconTile';
import { Notice } from '../components/Notice';
import { sharedStyles } from '../components/sharedStyles';
import { useTranslator } from '../translations/TranslatorContext';

function TvTip({ icon, title, message }: { icon: IconName; title: string; message: string }): ReactElement {
  return (
    <View style={[sharedStyles.row, { alignItems: 'flex-start' }]}>
      <IconTile icon={icon} />
      <View style={sharedStyles.fill}>
        <AppText variant="title">{title}</AppText>
        <AppText>{message}</AppText>
      </View>
    </View>
  );
}

/** Explains how to connect a TV on this phone. Neither platform lets an app start the connection. */
export function ConnectTvDialog({
  isConnected,
  onClose,
}: {
  isConnected: boolean;
  onClose: () => void;
}): ReactElement {
  const { translate } = useTranslator();
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  return (
    <Dialog
      title={translate(isConnected ? 'control.tv.connectedTitle' : 'control.tv.title')}
      onClose={onClose}
      testID="connect-tv-dialog"
    >
      {isConnected ? (
        <Notice tone="success" message={translate('control.tv.connectedMessage')} />
      ) : (
        <>
          <TvTip
            icon="cast"
            title={translate('control.tv.wireless')}
            message={translate(`control.tv.${platform}.wireless`)}
          />
          <TvTip
            icon="video-input-hdmi"
            title={translate('control.tv.cable')}
            message={translate(`control.tv.${platform}.cable`)}
          />
          <TvTip
            icon="fullscreen"
            title={translate('control.tv.mirrorTitle')}
            message={translate('control.tv.mirrorMessage')}
          />
        </>
      )}
      <TvTip
        icon="bell-off-outline"
        title={translate('control.tv.quietTitle')}
        message={translate('control.tv.quietMessage')}
      />
    </Dialog>
  );
}
