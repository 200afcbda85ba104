const FRAME_STYLE = {flex: 1, minHeight: 0, border: 0};

/**
 * An iframe with the part of react-native-webview's interface that the app uses.
 * A cross-origin frame hides its location, so every load reports the initial URL.
 */
export function FakeWebView({source, onLoadEnd, onNavigationStateChange}) {
  function handleLoad() {
    onLoadEnd?.();
    onNavigationStateChange({
      url: source.uri,
      loading: false,
      canGoBack: false,
    });
  }

  return (
    <iframe
      title="Web page"
      src={source.uri}
      onLoad={handleLoad}
      style={FRAME_STYLE}
    />
  );
}
