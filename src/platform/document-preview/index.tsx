import type { ReactElement } from 'react';
import { View } from 'react-native';
import { WebView } from 'react-native-webview';
import type { DocumentPreviewProps } from './contract';

/** The document's own viewport fits it to the width, and a pinch enlarges it. A button does that for one hand. */
export function DocumentPreview({ report, width, height, view }: DocumentPreviewProps): ReactElement {
  const isStill = view === 'thumbnail';
  const html =
    view === 'actualSize'
      ? report.html.replace('content="width=', 'content="initial-scale=1,width=')
      : report.html;
  return (
    <View aria-hidden={isStill} style={{ width, height, pointerEvents: isStill ? 'none' : 'auto' }}>
      <WebView
        source={{ html }}
        accessibilityLabel={report.title}
        javaScriptEnabled={false}
        scrollEnabled={!isStill}
        textZoom={100}
        dataDetectorTypes={['none']}
      />
    </View>
  );
}
