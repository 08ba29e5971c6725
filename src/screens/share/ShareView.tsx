import { useRef, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAdapters } from '../../components/AdaptersContext';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { MenuRow } from '../../components/MenuRow';
import { CSV_FILE, PDF_FILE, PNG_FILE, SCOREBEAM_FILE, type FileType } from '../../fileFormats/fileTypes';
import { useStores } from '../../stores/StoresContext';
import { colors, darkColors, radii, spacing } from '../../theme/tokens';
import { useTranslator } from '../../translations/TranslatorContext';
import { useShareTask } from './useShareTask';

/** An image is a capture of `card`. Every other format builds its content when it is chosen. */
export type ShareFormat =
  | { id: 'image' }
  | { id: 'text' | 'csv'; createContent(): string | Promise<string> }
  | { id: 'pdf'; createHtml(): string | Promise<string> }
  | { id: 'matchFile'; createContent(): Promise<Uint8Array> };

interface ShareViewProps {
  /** With the date of `epochMs`, it makes each file name. */
  fileTitle: string;
  epochMs: number;
  formats: readonly ShareFormat[];
  /** The preview, drawn across the whole width that it is given, with an opaque background. */
  card: ReactNode;
}

const MAX_CARD_WIDTH = 420;

const FORMAT_ICONS: Record<ShareFormat['id'], IconName> = {
  image: 'image-outline',
  text: 'message-text-outline',
  pdf: 'file-pdf-box',
  csv: 'table',
  matchFile: 'file-send-outline',
};

/** The content of a share screen: a preview card, and one `share-<id>-button` for each format. */
export function ShareView({ fileTitle, epochMs, formats, card }: ShareViewProps): ReactElement {
  const { imageCapture, printing, sharing } = useAdapters();
  const { transfer } = useStores();
  const { translate } = useTranslator();
  const { runningTaskId, runTask } = useShareTask<ShareFormat['id']>();
  const cardRef = useRef<View>(null);

  function shareFile(fileType: FileType, content: Uint8Array | string): Promise<void> {
    return transfer.getState().shareFile({ title: fileTitle, epochMs, fileType, content });
  }

  async function shareFormat(format: ShareFormat): Promise<void> {
    switch (format.id) {
      case 'image':
        return shareFile(PNG_FILE, await imageCapture.captureView(cardRef));
      case 'text':
        return sharing.shareText(await format.createContent());
      case 'pdf':
        return shareFile(PDF_FILE, await printing.renderPdf(await format.createHtml()));
      case 'csv':
        return shareFile(CSV_FILE, await format.createContent());
      case 'matchFile':
        return shareFile(SCOREBEAM_FILE, await format.createContent());
    }
  }

  return (
    <>
      <View style={styles.cardFrame}>
        <View ref={cardRef} collapsable={false} style={styles.capturedView} testID="share-card">
          {card}
        </View>
      </View>
      <Card style={styles.formatList}>
        {formats.map((format) => {
          const isRunning = format.id === runningTaskId;
          return (
            <MenuRow
              key={format.id}
              icon={FORMAT_ICONS[format.id]}
              title={translate(`sharing.format.${format.id}.title`)}
              caption={translate(isRunning ? 'sharing.preparing' : `sharing.format.${format.id}.caption`)}
              trailing={
                isRunning ? (
                  <ActivityIndicator color={colors.primary} aria-hidden />
                ) : (
                  <Icon name="share-variant" color={colors.caption} />
                )
              }
              isDisabled={runningTaskId !== null && !isRunning}
              onPress={() => void runTask(format.id, () => shareFormat(format))}
              testID={`share-${format.id}-button`}
            />
          );
        })}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  cardFrame: {
    width: '100%',
    maxWidth: MAX_CARD_WIDTH,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
  },
  capturedView: { backgroundColor: darkColors.page },
  formatList: { gap: spacing.md },
});
