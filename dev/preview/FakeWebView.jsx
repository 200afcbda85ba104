const FRAME_STYLE = {flex: 1, border: 0};

/** An iframe with the part of react-native-webview's interface that the app uses. */
export function FakeWebView({source, onLoadEnd}) {
  return (
    <iframe
      title="Web page"
      src={source.uri}
      onLoad={onLoadEnd}
      style={FRAME_STYLE}
    />
  );
}
