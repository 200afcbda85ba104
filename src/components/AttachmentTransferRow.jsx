import {StyleSheet, View} from 'react-native';

import {getErrorMessage} from '../api';
import {spacing} from '../theme';
import {formatFileSize} from '../utils/files';
import {RemoveFileButton} from './AttachmentRow';
import {Button} from './Button';
import {FieldError} from './FieldError';
import {IconTile} from './IconTile';
import {ProgressBar} from './ProgressBar';
import {Text} from './Text';

/** A file that is uploading or has failed to. See useUploadQueue for `transfer`. */
export function AttachmentTransferRow({transfer, onRetry, onRemove}) {
  const {file, fraction, error, isRefused} = transfer;
  return (
    <View style={styles.transfer}>
      <View style={styles.row}>
        <IconTile
          icon={error ? 'file-alert-outline' : 'tray-arrow-up'}
          tone={error ? 'error' : 'primary'}
        />
        <View style={styles.text}>
          <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
            {file.name}
          </Text>
          {error ? (
            <Text variant="caption" color="textMuted">
              Not added · {formatFileSize(file.sizeBytes)}
            </Text>
          ) : (
            <ProgressBar
              fraction={fraction}
              label={`Uploading ${file.name}`}
              style={styles.progress}
            />
          )}
        </View>
        {error && !isRefused && (
          <Button label="Retry" variant="link" onPress={onRetry} />
        )}
        <RemoveFileButton fileName={file.name} onPress={onRemove} />
      </View>
      <FieldError message={error && getErrorMessage(error)} />
    </View>
  );
}

const styles = StyleSheet.create({
  transfer: {gap: spacing.sm},
  row: {flexDirection: 'row', alignItems: 'center'},
  text: {flex: 1, marginHorizontal: spacing.md},
  progress: {marginVertical: 5},
});
