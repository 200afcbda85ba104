import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {CameraModal} from '../../components/camera/CameraModal';
import {Divider} from '../../components/Divider';
import {FieldError} from '../../components/FieldError';
import {Headline} from '../../components/Headline';
import {Illustration} from '../../components/Illustration';
import {ListRow} from '../../components/ListRow';
import {usePickFile} from '../../hooks/usePickFile';
import {openManualTask} from '../../navigation/openManualTask';
import {spacing} from '../../theme';
import {MAX_UPLOAD_COUNT, UPLOAD_FORMATS} from '../../utils/files';

/** The ways to add a bill. `refusal` shows the file that was just refused, if any. */
export function BillSources({type, refusal, onAddFiles}) {
  const navigation = useNavigation();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const {pickFile, errorMessage} = usePickFile(UPLOAD_FORMATS, file =>
    onAddFiles([file]),
  );

  return (
    <ScrollView contentContainerStyle={[styles.content, {paddingBottom}]}>
      <Headline
        title="Add your bill"
        subtitle="We’ll pick out the details, and you check them."
      />
      {refusal || (
        <View style={styles.illustration}>
          <Illustration
            icon="text-box-search-outline"
            sideIcons={['camera-outline', 'file-pdf-box']}
          />
        </View>
      )}
      <Button
        label="Photograph it"
        icon="camera-outline"
        onPress={() => setIsCameraOpen(true)}
      />
      <FieldError message={errorMessage} />
      <View>
        <ListRow
          icon="paperclip"
          title="Choose a file"
          subtitle="PDF, JPEG or PNG, up to 10&nbsp;MB"
          onPress={pickFile}
        />
        <Divider />
        <ListRow
          icon="clipboard-text-outline"
          title="Paste an email"
          subtitle="If the bill is in the message"
          onPress={() => navigation.navigate('PasteBill', {type})}
        />
        <Divider />
        <ListRow
          icon="keyboard-outline"
          title="Type the details"
          subtitle="No bill needed"
          onPress={() => openManualTask(navigation, type)}
        />
      </View>
      <Banner
        tone="neutral"
        icon="share-variant-outline"
        message="Bill open in another app? Tap Share, then Tuppence."
      />
      <CameraModal
        isOpen={isCameraOpen}
        subject="bill"
        maxPhotoCount={MAX_UPLOAD_COUNT}
        onSubmit={onAddFiles}
        onClose={() => setIsCameraOpen(false)}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.lg, padding: spacing.gutter},
  illustration: {alignItems: 'center', paddingVertical: spacing.sm},
});
