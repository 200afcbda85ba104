import {useEffect, useEffectEvent, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {usePickFile} from '../hooks/usePickFile';
import {useUploadQueue} from '../hooks/useUploadQueue';
import {spacing} from '../theme';
import {MAX_UPLOAD_COUNT, UPLOAD_FORMATS} from '../utils/files';
import {AttachmentList} from './AttachmentList';
import {Button} from './Button';
import {ButtonRow} from './ButtonRow';
import {CameraModal} from './camera/CameraModal';
import {FieldError} from './FieldError';
import {Text} from './Text';

/** Adds photos and files to a form. It is busy while a file is uploading or can be retried. */
export function AttachmentField({label, uploads, onChange, onBusyChange}) {
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const queue = useUploadQueue(upload => onChange([...uploads, upload]));
  const {pickFile, errorMessage} = usePickFile(UPLOAD_FORMATS, file =>
    queue.addFiles([file]),
  );
  const pendingCount = queue.transfers.filter(
    ({isRefused}) => !isRefused,
  ).length;
  const remainingCount = MAX_UPLOAD_COUNT - uploads.length - pendingCount;
  const isBusy = pendingCount > 0;

  const reportBusy = useEffectEvent(value => onBusyChange?.(value));
  useEffect(() => {
    reportBusy(isBusy);
    return () => reportBusy(false);
  }, [isBusy]);

  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <AttachmentList uploads={uploads} queue={queue} onChange={onChange} />
      {remainingCount > 0 && (
        <ButtonRow>
          <Button
            label="Take photo"
            icon="camera-outline"
            variant="secondary"
            isCompact
            onPress={() => setIsCameraOpen(true)}
          />
          <Button
            label="Choose file"
            icon="paperclip"
            variant="secondary"
            isCompact
            onPress={pickFile}
          />
        </ButtonRow>
      )}
      <FieldError message={errorMessage} />
      <Text variant="caption" color="textMuted">
        {remainingCount > 0
          ? 'PDF, JPEG or PNG, up to 10 MB. Photos are sent without their location.'
          : `You can add up to ${MAX_UPLOAD_COUNT} files.`}
      </Text>
      <CameraModal
        isOpen={isCameraOpen}
        subject="evidence"
        maxPhotoCount={remainingCount}
        onSubmit={queue.addFiles}
        onClose={() => setIsCameraOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.sm},
});
