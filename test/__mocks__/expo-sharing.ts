/** Like Android's, it takes only a file of the app's own, and resolves alike for shared and cancelled. */
export const shareAsync = jest.fn(async (url: string) => {
  if (!url.startsWith('file://')) throw new Error('Only local file URLs are supported.');
});
