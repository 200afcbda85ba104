import {useState} from 'react';
import {
  FlatList,
  Image,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import {useSelector} from 'react-redux';

import {useListUploadPagesQuery} from '../api';
import {selectApiUrl} from '../store/configSlice';
import {colors, radii, spacing} from '../theme';
import {ErrorState} from './ErrorState';
import {FullScreenModal} from './FullScreenModal';
import {IconButton} from './IconButton';
import {Screen} from './Screen';
import {ScreenHeader} from './ScreenHeader';
import {Skeleton} from './skeleton/Skeleton';
import {SkeletonGroup} from './skeleton/SkeletonGroup';

const ZOOM_SCALE = 2.5;

export function AttachmentViewer({upload, isOpen, onClose}) {
  const [isZoomed, setIsZoomed] = useState(false);
  const header = (
    <ScreenHeader
      title={upload.fileName}
      isModal
      onBack={onClose}
      action={
        <IconButton
          icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
          label={isZoomed ? 'Zoom out' : 'Zoom in'}
          onPress={() => setIsZoomed(!isZoomed)}
        />
      }
    />
  );
  return (
    <FullScreenModal label={upload.fileName} isOpen={isOpen} onClose={onClose}>
      <Screen
        header={header}
        offlineMessage="You’re offline. Files open once you’re back.">
        <UploadPages uploadId={upload.id} scale={isZoomed ? ZOOM_SCALE : 1} />
      </Screen>
    </FullScreenModal>
  );
}

function UploadPages({uploadId, scale}) {
  // The pages' links expire, so cached ones are always replaced.
  const {
    data: pages = [],
    error,
    isFetching,
    refetch,
  } = useListUploadPagesQuery({uploadId}, {refetchOnMountOrArgChange: true});
  const [failedUrl, setFailedUrl] = useState(null);

  function reloadPages() {
    setFailedUrl(null);
    refetch();
  }

  if (isFetching) {
    return (
      <SkeletonGroup style={styles.skeleton}>
        <Skeleton height={480} />
      </SkeletonGroup>
    );
  }
  if (error || pages.some(page => page.url === failedUrl)) {
    return <ErrorState error={error} onRetry={reloadPages} />;
  }
  return <PageList pages={pages} scale={scale} onPageError={setFailedUrl} />;
}

function PageList({pages, scale, onPageError}) {
  const apiUrl = useSelector(selectApiUrl);
  const width = useWindowDimensions().width * scale;
  return (
    // Only iOS pinches to zoom a ScrollView, which is why there is also a button.
    <ScrollView
      horizontal
      tabIndex={0}
      maximumZoomScale={ZOOM_SCALE}
      style={styles.pages}>
      <FlatList
        tabIndex={0}
        data={pages}
        initialNumToRender={2}
        windowSize={3}
        style={{width}}
        contentContainerStyle={styles.content}
        renderItem={({item: {url, aspectRatio}, index}) => (
          <Image
            accessible
            aria-label={`Page ${index + 1} of ${pages.length}`}
            source={{uri: apiUrl + url}}
            onError={() => onPageError(url)}
            style={[styles.page, {aspectRatio}]}
          />
        )}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  skeleton: {margin: spacing.md},
  pages: {backgroundColor: colors.divider},
  content: {gap: spacing.md, padding: spacing.md, paddingBottom: 48},
  page: {
    width: '100%',
    borderRadius: radii.badge,
    backgroundColor: colors.background,
  },
});
