import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';

import {useDevice} from '../device/DeviceContext';
import {useBottomInset} from '../hooks/useBottomInset';
import {useHardwareBack} from '../hooks/useHardwareBack';
import {isHttpUrl} from '../utils/urls';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {InAppBrowserHeader} from './InAppBrowserHeader';
import {Screen} from './Screen';
import {ScreenHeader} from './ScreenHeader';

/** The web view hands a URL outside its whitelist to other apps, so `isRequestAllowed` decides. */
const ORIGIN_WHITELIST = ['*'];
/** Payment pages build their card fields in these empty frames. */
const EMPTY_FRAME_URLS = ['about:blank', 'about:srcdoc'];

function isRequestAllowed({url}) {
  return isHttpUrl(url) || EMPTY_FRAME_URLS.includes(url);
}

function PageError(props) {
  return (
    <EmptyState
      icon="web-off"
      sideIcons={['wifi', 'link-variant']}
      {...props}
    />
  );
}

/**
 * A whole screen that shows `url`, with `footer` below it. Only http and https pages load.
 * `onLoadEnd` is called whenever a page has loaded or failed to.
 */
export function InAppBrowser({url, footer, onLoadEnd, onClose}) {
  const {WebView} = useDevice();
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const webViewRef = useRef(null);
  const [page, setPage] = useState({url, loading: true, canGoBack: false});
  const [hasFailed, setHasFailed] = useState(false);
  const hasPreviousPage = page.canGoBack && !hasFailed;

  // Android Back and the iOS swipe return to the previous page before they close the screen.
  useHardwareBack(hasPreviousPage, () => webViewRef.current.goBack());
  useEffect(() => {
    navigation.setOptions({gestureEnabled: !hasPreviousPage});
  }, [hasPreviousPage, navigation]);

  function handleNavigation(navigationState) {
    if (isHttpUrl(navigationState.url)) {
      setPage(navigationState);
    }
  }

  function handleFailure() {
    setHasFailed(true);
  }

  function retryLoading() {
    setPage({url, loading: true, canGoBack: false});
    setHasFailed(false);
  }

  if (!isHttpUrl(url)) {
    return (
      <Screen header={<ScreenHeader isModal onBack={onClose} />}>
        <PageError
          title="We can’t open this link"
          message="It doesn’t lead to a web page."
        />
      </Screen>
    );
  }

  // The phone's browser lacks this view's cookies, so it must start again from `url`.
  const header = (
    <InAppBrowserHeader
      currentUrl={page.url}
      externalUrl={url}
      isLoading={page.loading && !hasFailed}
      onClose={onClose}
    />
  );
  return (
    <Screen header={header}>
      {/* The iOS web view avoids the keyboard itself. */}
      <KeyboardAvoidingView
        enabled={Platform.OS === 'android'}
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={styles.fill}>
        {hasFailed ? (
          <PageError
            title="This page didn’t load"
            message="Check your connection and try again, or open it in your browser.">
            <Button label="Retry" onPress={retryLoading} />
          </PageError>
        ) : (
          <WebView
            ref={webViewRef}
            testID="web-view"
            source={{uri: url}}
            originWhitelist={ORIGIN_WHITELIST}
            allowsBackForwardNavigationGestures
            onShouldStartLoadWithRequest={isRequestAllowed}
            onNavigationStateChange={handleNavigation}
            onLoadEnd={onLoadEnd}
            onError={handleFailure}
            onRenderProcessGone={handleFailure}
            onContentProcessDidTerminate={handleFailure}
          />
        )}
        {footer || <View style={{height: bottomInset}} />}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
