import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../theme';
import {describeUpload, isPdf} from '../utils/files';
import {AttachmentViewer} from './AttachmentViewer';
import {IconButton} from './IconButton';
import {IconTile} from './IconTile';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** An uploaded file, which opens in a viewer. `onRemove` is optional. */
export function AttachmentRow({upload, onRemove}) {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  return (
    <View style={styles.row}>
      <Touchable
        onPress={() => setIsViewerOpen(true)}
        style={[styles.row, styles.file]}>
        <IconTile
          icon={isPdf(upload) ? 'file-document-outline' : 'image-outline'}
        />
        <View style={styles.text}>
          <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
            {upload.fileName}
          </Text>
          <Text variant="caption" color="textMuted">
            {describeUpload(upload)}
          </Text>
        </View>
        <Text variant="label" color="primary">
          View
        </Text>
      </Touchable>
      {onRemove && (
        <RemoveFileButton fileName={upload.fileName} onPress={onRemove} />
      )}
      <AttachmentViewer
        upload={upload}
        isOpen={isViewerOpen}
        onClose={() => setIsViewerOpen(false)}
      />
    </View>
  );
}

export function RemoveFileButton({fileName, onPress}) {
  return (
    <IconButton
      icon="close"
      label={`Remove ${fileName}`}
      size={20}
      color="textMuted"
      onPress={onPress}
      style={styles.remove}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  file: {flex: 1, minHeight: sizes.touchTarget, gap: spacing.md},
  text: {flex: 1},
  remove: {marginLeft: spacing.xs, marginRight: -spacing.md},
});
