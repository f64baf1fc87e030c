/** A host element of this name, so that a test can read the document from its `source`. */
export const WebView = 'WebView';
